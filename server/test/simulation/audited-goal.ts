// Shares no sums with the product: it reads rows and does its own.
export const PER_HALER = 365_000_000n
export const VALUE_SCALE = 10n ** 22n

export const total = (values: bigint[]) =>
  values.reduce((sum, value) => sum + value, 0n)
export const worth = (units: bigint, price: bigint) =>
  (units * price + VALUE_SCALE / 2n) / VALUE_SCALE
export const within = (gap: bigint, most: bigint) => gap <= most && -gap <= most

export function must(holds: boolean, what: string) {
  if (!holds) throw new Error(`Audit: ${what}`)
}

export const newGoal = () => ({
  in: 0n,
  out: 0n,
  fees: 0n,
  interest: 0n,
  realised: 0n,
  cash: 0n,
  /** The fee and the interest since it began, in 365,000,000ths of a haléř. */
  accrued: 0n,
  earned: 0n,
  /** The interest that moves have brought since it was last credited. */
  brought: 0n,
  closing: 0n,
  /** `lacking` is the units that a wrong close has cost it. */
  funds: new Map<string, { units: bigint; cost: bigint; lacking: bigint }>(),
  /** Cash that moved in each month, by kind. */
  months: new Map<string, Record<string, bigint>>(),
})
export type Goal = ReturnType<typeof newGoal>

export const fundOf = ({ funds }: Goal, isin: string) =>
  funds.get(isin) ??
  funds.set(isin, { units: 0n, cost: 0n, lacking: 0n }).get(isin)!

const BRING_CASH = 'deposit interest sell move_in units_out merged_out'.split(
  ' '
)
const GO_EITHER_WAY = ['correction', 'restatement', 'retrade']

function bookUnits(goal: Goal, { kind, amount, isin, units }, way: bigint) {
  const fund = fundOf(goal, isin)
  must(way < 0n || units <= fund.units, 'more units were sold than held')
  if (kind === 'restatement') goal.realised += way * amount
  else if (way < 0n) fund.cost += amount
  else {
    const cost = (fund.cost * units + fund.units / 2n) / fund.units
    goal.realised += amount - cost
    fund.cost -= cost
  }
  fund.units -= way * units
  if (GO_EITHER_WAY.includes(kind)) fund.lacking += way * units
}

export function book(goal: Goal, entry) {
  const { kind, amount, isin, date, payee } = entry
  if (kind === 'shortfall' || kind === 'repayment') return
  const bringsCash = GO_EITHER_WAY.includes(kind)
    ? payee === 'goal'
    : BRING_CASH.includes(kind)
  const way = bringsCash ? 1n : -1n
  if (isin) bookUnits(goal, entry, way)
  if (['deposit', 'move_in', 'correction'].includes(kind))
    goal.in += way * amount
  if (['payout', 'reversal', 'move_out'].includes(kind)) goal.out += amount
  if (kind === 'fee') goal.fees += amount
  if (kind === 'interest') {
    goal.interest += amount
    goal.brought = 0n
  }
  goal.cash += way * amount
  const month = goal.months.get(date.slice(0, 7)) ?? {}
  goal.months.set(date.slice(0, 7), {
    ...month,
    [kind]: (month[kind] ?? 0n) + way * amount,
  })
}
