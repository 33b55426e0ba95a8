import type {
  ActivityFilter,
  MonthHeading,
  Transaction,
} from '@autoinvest/contract/activity'
import {
  firstDayOf,
  lastDayOf,
  type Month,
  monthOf,
} from '@autoinvest/core/calendar/days'

/** One line of the Activity list. */
export type Line = { key: string } & (
  | { kind: 'gap' | 'underWay' }
  | { kind: 'month'; month: Month; heading?: MonthHeading }
  | { kind: 'sum'; heading: MonthHeading }
  | { kind: 'row' | 'waiting'; row: Transaction }
  | { kind: 'year' | 'summary'; year: number }
  | { kind: 'statement'; heading: MonthHeading }
)

export const isSticky = ({ kind }: Line): boolean =>
  kind === 'month' || kind === 'underWay' || kind === 'year'

const gapAbove = (key: string): Line => ({ kind: 'gap', key: `gap-${key}` })

/** A month's sum is shown only above all the rows that make it. */
function showsWhole(
  month: Month,
  { type, q, from, to }: ActivityFilter
): boolean {
  return (
    !type &&
    !q &&
    (!from || from <= firstDayOf(month)) &&
    (!to || to >= lastDayOf(month))
  )
}

interface Loaded {
  rows: readonly Transaction[]
  /** No older rows are left to load. */
  complete: boolean
  headings: readonly MonthHeading[]
}

/** Whether the list reaches further back than the headings that are loaded. */
export function lacksHeadings(
  { rows, complete, headings }: Loaded,
  { from }: ActivityFilter
): boolean {
  const reached = (complete && from) || rows.at(-1)?.date
  const oldest = headings.at(-1)?.month
  return !!reached && !!oldest && monthOf(reached) < oldest
}

/** What is under way, then each month. One in which only prices moved stays, so each end is the next start. */
export function timelineLines(
  { rows, complete, headings }: Loaded,
  filter: ActivityFilter
): Line[] {
  const waiting = rows.filter(row => row.progress)
  const byMonth = new Map<Month, Transaction[]>()
  for (const row of rows.filter(one => !one.progress)) {
    const month = monthOf(row.date)
    if (!byMonth.has(month)) byMonth.set(month, [])
    byMonth.get(month)!.push(row)
  }
  const oldest = complete ? '' : ([...byMonth.keys()].at(-1) ?? '9999')
  const summed = headings
    .map(({ month }) => month)
    .filter(month => month >= oldest && showsWhole(month, filter))

  const lines: Line[] = []
  if (waiting.length > 0)
    lines.push(gapAbove('under-way'), { kind: 'underWay', key: 'under-way' })
  for (const row of waiting) lines.push({ kind: 'waiting', key: row.id, row })
  for (const month of [...new Set([...byMonth.keys(), ...summed])]
    .sort()
    .reverse()) {
    const heading = headings.find(one => one.month === month)
    lines.push(gapAbove(month), { kind: 'month', key: month, month, heading })
    if (heading && summed.includes(month))
      lines.push({ kind: 'sum', key: `sum-${month}`, heading })
    for (const row of byMonth.get(month) ?? [])
      lines.push({ kind: 'row', key: row.id, row })
  }
  return lines
}

/** Only the documents: each year's summary, then its statements. */
export function documentLines(headings: readonly MonthHeading[]): Line[] {
  const years = new Set(headings.map(({ month }) => Number(month.slice(0, 4))))
  return [...years].flatMap((year): Line[] => [
    gapAbove(String(year)),
    { kind: 'year', key: String(year), year },
    { kind: 'summary', key: `summary-${year}`, year },
    ...headings
      .filter(
        ({ month, statement, statementOn }) =>
          month.startsWith(`${year}-`) && (statement || statementOn)
      )
      .map((heading): Line => ({
        kind: 'statement',
        key: heading.month,
        heading,
      })),
  ])
}
