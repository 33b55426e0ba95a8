import type { SeriesPoint } from '@autoinvest/contract/dashboard'

const MARGIN = 20
/** A dip of a percent or two must not fill the chart and look like a crash. */
const LEAST_SPAN = 0.1

/** The heights of both lines in a chart, in pixels above its bottom edge. */
export function plot(
  series: SeriesPoint[],
  height: number
): { value: number[]; paidIn: number[] } {
  const value = series.map(point => Number(point.valueCzk))
  const paidIn = series.map(point => Number(point.netDepositsCzk))
  const low = Math.min(...value, ...paidIn)
  const high = Math.max(...value, ...paidIn)
  const span = Math.max(high - low, high * LEAST_SPAN, 1)
  const place = (crowns: number): number =>
    height / 2 + ((crowns - (low + high) / 2) / span) * (height - 2 * MARGIN)
  return { value: value.map(place), paidIn: paidIn.map(place) }
}

/** The points that get a figure: the highest, and the lowest unless they are level. */
export function extremesOf(
  heights: number[]
): { index: number; above: boolean }[] {
  const high = Math.max(...heights)
  const low = Math.min(...heights)
  const top = { index: heights.lastIndexOf(high), above: true }
  return high - low < 1
    ? [top]
    : [top, { index: heights.indexOf(low), above: false }]
}
