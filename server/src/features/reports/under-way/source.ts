import type { UnderWayItem } from '@autoinvest/contract/under-way'

import type { Context } from '../../../context.ts'
import type { Caller } from '../../../http/api.ts'

/** The most that one source lists: far more than a saver ever has open. */
export const MOST = 50

export interface Saver extends Caller {
  /** A goal of hers as an item names it, or null if she has deleted it. */
  goal: (id: string | null) => UnderWayItem['goal']
}

/** Finds one subject's items. It runs whenever Home opens, so it reads only open rows. */
export type Source = (ctx: Context, saver: Saver) => Promise<UnderWayItem[]>
