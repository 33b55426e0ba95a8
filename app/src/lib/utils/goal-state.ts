import type { Goal } from '@autoinvest/contract/goals'

/** It is neither closed nor being paid out, so it takes money and edits. */
export const staysOpen = (goal: Pick<Goal, 'status' | 'closing'>): boolean =>
  goal.status === 'active' && !goal.closing
