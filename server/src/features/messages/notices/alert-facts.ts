import type { AlertKind } from '@autoinvest/contract/alerts'
import type { NoticeLink } from '@autoinvest/contract/notices'
import type { ReturnFigures } from '@autoinvest/contract/tax-words'

/** A move that would help. `otherName` is that of the goal that the notice is not about. */
export type OfferedMove = Record<
  'fromGoalId' | 'toGoalId' | 'moveCzk' | 'otherName',
  string
>

export type GoalFacts = { goalId: string } & Partial<OfferedMove> &
  (
    | { kind: 'goal_reached'; amountCzk: string }
    | { kind: 'goal_behind'; percent: string }
    | { kind: 'goal_date'; amountCzk: string; lacksCzk?: string }
  )

/** A goal's chance in whole per cent: now, and had prices stayed at the peak. */
export interface ChanceInFall {
  name: string
  now: number
  without: number
}

export type AlertFacts =
  | GoalFacts
  | { kind: 'unplanned_money'; goalId: string | null; amountCzk: string }
  /** `chances` is a list of `ChanceInFall` as JSON. `goalId` is a goal that needs her. */
  | { kind: 'market_fall'; percent: string; chances: string; goalId?: string }
  | { kind: 'sales_over_limit'; year: string; taxableGainCzk: string }
  | ({ kind: 'tax_year'; year: string; costsCzk: string } & ReturnFigures)

type Linker = (notice: { facts: Record<string, string> }) => NoticeLink

const moveOr =
  (other: (facts: Record<string, string>) => 'goal' | 'withdraw'): Linker =>
  ({ facts }) => {
    const { fromGoalId, toGoalId, moveCzk, goalId } = facts
    return fromGoalId
      ? { to: 'move', id: fromGoalId, toGoalId: toGoalId!, amountCzk: moveCzk! }
      : { to: other(facts), id: goalId! }
  }

const itsSummary: Linker = ({ facts }) => ({ to: 'summary', year: facts.year! })

export const ALERT_LINKS: Record<AlertKind, Linker> = {
  goal_reached: moveOr(() => 'goal'),
  goal_behind: moveOr(() => 'goal'),
  goal_date: moveOr(({ lacksCzk }) => (lacksCzk ? 'goal' : 'withdraw')),
  unplanned_money: ({ facts: { goalId, amountCzk } }) => ({
    to: 'plan',
    goalId: goalId ?? null,
    amountCzk,
  }),
  market_fall: ({ facts: { goalId } }) =>
    goalId ? { to: 'goal', id: goalId } : { to: 'home' },
  sales_over_limit: itsSummary,
  tax_year: itsSummary,
}
