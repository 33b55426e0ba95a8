import type { Money } from '@autoinvest/core/money/amounts'
import { abs, divideRounded } from '@autoinvest/core/money/decimal'
import { FileError, shown } from './file-error.ts'

/** A number as written: `digits` × 10^-`places`. */
export interface Decimal {
  digits: bigint
  places: number
}

const MAX_LENGTH = 40
const MAX_AMOUNT: Money = 10n ** 15n
const PLAIN = /^(\d*)[.,](\d+)$|^(\d+)$/
const GROUPED =
  /^([1-9]\d{0,2}(?:[ '’]\d{3})+)(?:[.,](\d+))?$|^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d+))?$|^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d+))?$/
/** `1.500` and `1,500` are a thousand times apart between languages. */
const TWO_FACED = /^[1-9]\d{0,2}([.,])\d{3}$/
const SIGNED = /^([-+−–]?) ?(.*?)(?:e([-+]?\d\d?))? ?(%?)$/i

function split(cell: string): RegExpExecArray | null {
  return cell.length > MAX_LENGTH ? null : SIGNED.exec(cell.replace(/\s/g, ' '))
}

/** The decimal mark of the first number in the column that leaves no doubt. */
function markOf(column: readonly string[]): string | undefined {
  for (const cell of column) {
    const body = split(cell)?.[2] ?? ''
    const mark = /^[^.,]*([.,])\d+$|\.\d{3}(,)\d+$|,\d{3}(\.)\d+$/.exec(body)
    if (mark && !TWO_FACED.test(body)) return mark[1] ?? mark[2] ?? mark[3]
  }
  return undefined
}

/** With no `mark`, a number such as `1.500` is refused as ambiguous. */
function decimalOf(
  text: string,
  line: number,
  mark?: string,
  cell: string = text
): Decimal {
  const [, sign, body = '', exponent = '0', percent] = split(text) ?? []
  const doubtful = TWO_FACED.exec(body)?.[1]
  if (doubtful && doubtful !== mark) throw ambiguousNumber(cell, line)
  const match = PLAIN.exec(body) ?? GROUPED.exec(body)
  if (!match) throw notANumber(cell, line)
  const [whole = '', fraction = ''] = match
    .slice(1)
    .filter(part => part !== undefined)
  const digits = BigInt(whole.replace(/\D/g, '') + fraction)
  return {
    digits: sign && sign !== '+' ? -digits : digits,
    places: fraction.length - Number(exponent) + (percent ? 2 : 0),
  }
}

export type DecimalReader = (cell: string, line: number) => Decimal

/**
 * A reader for one column of numbers, with either decimal mark, grouped
 * thousands or a percent sign. `27,640` has three decimal places only where
 * the comma is the column's decimal mark; elsewhere it is refused.
 */
export function decimalReader(
  column: readonly string[],
  delimiter: string
): DecimalReader {
  const commaByDefault = (): boolean =>
    delimiter !== ',' && column.some(cell => cell.includes(','))
  const mark = markOf(column) ?? (commaByDefault() ? ',' : '.')
  return (cell, line) => decimalOf(cell, line, mark)
}

/**
 * An amount as banks write it: `1 500,00 Kč`, `1500,-`, `(49.00)`, `49,00-`.
 * Nothing is rounded, so a fraction of a haléř is refused.
 */
export function moneyOf(cell: string, line: number, mark?: string): Money {
  if (cell.length > MAX_LENGTH) throw notANumber(cell, line)
  const text = cell
    .replace(/czk|kč|kc/i, '')
    .trim()
    .replace(/[,.][-–]$/, '')
    .replace(/^\((.+)\)$|^(.*\d)-$/, '-$1$2')
  // A spreadsheet's exponent has lost digits.
  if (/[e%]/i.test(text)) throw notANumber(cell, line)
  const value = decimalOf(text, line, mark, cell)
  const amount = scaled(value, 2)
  const exact = scaled({ digits: amount, places: 2 }, value.places)
  if (exact === value.digits && abs(amount) < MAX_AMOUNT) return amount
  throw notANumber(cell, line)
}

/** As a whole number of 10^-places, rounded to the nearest. */
export function scaled(value: Decimal, places: number): bigint {
  const shift = BigInt(places - value.places)
  return shift >= 0n
    ? value.digits * 10n ** shift
    : divideRounded(value.digits, 10n ** -shift)
}

function notANumber(cell: string, line: number): FileError {
  return new FileError(
    {
      cs: `„${shown(cell)}“ není číslo. Zapište ho jako 1234,50.`,
      en: `"${shown(cell)}" is not a number. Write it as 1234.50.`,
    },
    line
  )
}

function ambiguousNumber(cell: string, line: number): FileError {
  return new FileError(
    {
      cs: `U čísla „${shown(cell)}“ není jasné, zda znak odděluje tisíce, nebo desetinná místa. Zapište čísla bez oddělovače tisíců.`,
      en: `"${shown(cell)}" is ambiguous: its mark may part thousands or decimals. Write numbers without a thousands separator.`,
    },
    line
  )
}
