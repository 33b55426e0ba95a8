// Apart from the schemas, so that the command line starts without zod.

export const IMPORT_KINDS = [
  'bank',
  'prices',
  'rates',
  'fills',
  'custody',
  'funds',
  'models',
  'interest',
] as const
export type ImportKind = (typeof IMPORT_KINDS)[number]

/** Room for a camt.053 statement of 100,000 entries. */
export const MAX_IMPORT_BYTES = 100_000_000
