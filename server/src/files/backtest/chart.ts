import {
  addMonths,
  type Day,
  daysBetween,
} from '@autoinvest/core/calendar/days'

export interface Chart {
  title: string
  days: Day[]
  /** A value for each day. The first line is drawn on top. */
  lines: number[][]
  label: (value: number) => string
}

/** More columns than this cannot be told apart on a screen. */
const COLUMNS = 500

/** Round values that enclose `least` to `most` in about five steps. */
function valueTicks(least: number, most: number): number[] {
  const rough = (most - least || Math.abs(most) || 1) / 5
  const power = 10 ** Math.floor(Math.log10(rough))
  const step = power * [1, 2, 5, 10].find(times => power * times >= rough)!
  const first = Math.floor(least / step)
  const count = Math.max(1, Math.ceil(most / step) - first)
  return Array.from({ length: count + 1 }, (_, index) => (first + index) * step)
}

/** At most seven first days of months, or of years where the span allows. */
function dayTicks(first: Day, last: Day): [Day, string][] {
  const months = daysBetween(first, last) / 30
  const step =
    [1, 3, 6, 12, 24, 48, 120].find(size => months / size <= 6) ?? 240
  const ticks: [Day, string][] = []
  for (
    let day = `${first.slice(0, 4)}-01-01`;
    day <= last;
    day = addMonths(day, step)
  )
    if (day >= first) ticks.push([day, day.slice(0, step < 12 ? 7 : 4)])
  return ticks
}

/** The indexes of each column's lowest and highest value, so that no peak is lost. */
function extremes(values: number[]): number[] {
  const size = Math.ceil(values.length / COLUMNS)
  const kept = new Set([0, values.length - 1])
  for (let start = 0; start < values.length; start += size) {
    const column = values.slice(start, start + size)
    kept.add(start + column.indexOf(Math.min(...column)))
    kept.add(start + column.indexOf(Math.max(...column)))
  }
  return [...kept].sort((a, b) => a - b)
}

/** A line chart as SVG. Its text keeps its size at any width. */
export function drawChart({ title, days, lines, label }: Chart): string {
  const [first, last] = [days[0]!, days.at(-1)!]
  const kept = lines.map(extremes)
  const shown = lines.flatMap((values, line) =>
    kept[line]!.map(index => values[index]!)
  )
  const ticks = valueTicks(Math.min(...shown), Math.max(...shown))
  const [bottom, top] = [ticks[0]!, ticks.at(-1)!]
  const x = (day: Day): string =>
    ((100 * daysBetween(first, day)) / daysBetween(first, last)).toFixed(2)
  const y = (value: number): string =>
    ((100 * (top - value)) / (top - bottom)).toFixed(2)

  const grid = ticks.map(
    tick =>
      `<line x2="100%" y1="${y(tick)}%" y2="${y(tick)}%"/><text x="-8" y="${y(tick)}%" dy="4" text-anchor="end">${label(tick)}</text>`
  )
  const dates = dayTicks(first, last).map(
    ([day, text]) =>
      `<text x="${x(day)}%" y="100%" dy="20" text-anchor="middle">${text}</text>`
  )
  const paths = lines.map((values, line) => {
    const points = kept[line]!.map(
      index => `${x(days[index]!)},${y(values[index]!)}`
    )
    return `<polyline class="line${line}" points="${points.join(' ')}"/>`
  })
  return `<div class="chart"><svg role="img" aria-label="${title}">${grid.join('')}${dates.join('')}
<svg viewBox="0 0 100 100" preserveAspectRatio="none">${paths.reverse().join('')}</svg></svg></div>`
}
