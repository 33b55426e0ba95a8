import { tenthsOf } from '@autoinvest/core/advice/mix'
import { type Day, isDay } from '@autoinvest/core/calendar/days'
import { InvalidArgumentError } from 'commander'

export function dayArgument(text: string): Day {
  if (!isDay(text))
    throw new InvalidArgumentError('Give a real date as YYYY-MM-DD.')
  return text
}

export function instantArgument(text: string): Date {
  const instant = new Date(text)
  const hasZone = /^.{10}$|(Z|[+-]\d\d:?\d\d)$/i.test(text)
  if (
    !isDay(text.slice(0, 10)) ||
    !hasZone ||
    Number.isNaN(instant.getTime())
  ) {
    throw new InvalidArgumentError(
      'Give a time with its zone, such as 2027-01-04T08:00:00Z.'
    )
  }
  return instant
}

export const wholeArgument =
  (least: number, most: number) =>
  (text: string): number => {
    if (/^\d+$/.test(text) && Number(text) >= least && Number(text) <= most)
      return Number(text)
    throw new InvalidArgumentError(
      `Give a whole number from ${least} to ${most}.`
    )
  }

export const decimalArgument =
  (most: number) =>
  (text: string): number => {
    const number = Number(text.replace(',', '.'))
    if (/^\d+([.,]\d\d?)?$/.test(text) && number <= most) return number
    throw new InvalidArgumentError(
      `Give a number from 0 to ${most}, with at most two decimal places.`
    )
  }

export function tenthsArgument(text: string): number {
  const tenths = tenthsOf(text.replace(',', '.'))
  if (tenths !== null) return tenths
  throw new InvalidArgumentError(
    'Give 0 to 1 in steps of a tenth, such as 0.8.'
  )
}
