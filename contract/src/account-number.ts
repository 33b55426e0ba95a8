import { composeIBAN, isValidIBAN } from 'ibantools'

/** A Czech account number in its parts, each padded with zeros. */
export interface CzechAccount {
  prefix: string
  number: string
  /** Empty where the text names no bank. */
  bank: string
}

export const CZECH_IBAN = /^CZ\d\d(\d{4})(\d{6})(\d{10})$/
const NATIONAL = /^(?:(\d{1,6})-(\d{1,10})|(\d{1,16}))(?:\/(\d{1,4}))?$/
const WEIGHTS = [6, 3, 7, 9, 10, 5, 8, 4, 2, 1]

export const compact = (text: string): string =>
  text.replace(/\s/g, '').toUpperCase()

export function czechParts(text: string): CzechAccount | null {
  const iban = CZECH_IBAN.exec(text)
  if (iban) return { bank: iban[1]!, prefix: iban[2]!, number: iban[3]! }
  const national = NATIONAL.exec(text)
  if (!national) return null
  const [, prefix = '', number = '', joined, bank] = national
  const digits = (joined ?? prefix + number.padStart(10, '0')).padStart(16, '0')
  return {
    prefix: digits.slice(0, 6),
    number: digits.slice(6),
    bank: bank?.padStart(4, '0') ?? '',
  }
}

function dividesByEleven(digits: string): boolean {
  const padded = digits.padStart(10, '0')
  const total = WEIGHTS.reduce((sum, w, at) => sum + w * Number(padded[at]), 0)
  return total % 11 === 0
}

/**
 * The IBAN of an account written as an IBAN or as `19-2000145399/0800`,
 * whose bank code may come apart.
 * Null if it fails a check: a Czech one must pass both mod 97 and mod 11.
 */
export function ibanOf(written: string, bankCode = ''): string | null {
  const text = compact(
    /^[\d-]+$/.test(written) ? `${written}/${bankCode}` : written
  )
  const parts = czechParts(text)
  if (!parts) return isValidIBAN(text) ? text : null
  const { bank, prefix, number } = parts
  const sound =
    Number(bank) > 0 &&
    /[1-9].*[1-9]/.test(number) &&
    dividesByEleven(prefix) &&
    dividesByEleven(number)
  if (!sound) return null
  const iban = composeIBAN({ countryCode: 'CZ', bban: bank + prefix + number })
  return text.startsWith('CZ') && text !== iban ? null : iban
}
