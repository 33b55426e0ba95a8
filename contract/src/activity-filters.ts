// Apart from the schemas, so that the Activity tab loads without zod.

/** `deposit` also finds the reversals of deposits. */
export const FILTER_TYPES = [
  'deposit',
  'withdrawal',
  'move',
  'fee',
  'interest',
  'rebalance',
  'buy',
  'sell',
  'correction',
] as const
export type FilterType = (typeof FILTER_TYPES)[number]

export const MAX_SEARCH_LENGTH = 100
