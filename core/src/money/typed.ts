import { type Money, parseMoney } from './amounts.ts'

const SPACED = /^(\d+|\d{1,3}(?: \d{3})+)(?:[.,](\d{1,2}))?$/
const DOTTED = /^(\d{1,3}(?:\.\d{3})+),(\d{1,2})$|^(\d{1,3}(?:\.\d{3}){2,})$/
const COMMAS = /^(\d{1,3}(?:,\d{3})+)\.(\d{1,2})$|^(\d{1,3}(?:,\d{3}){2,})$/

/**
 * Reads crowns as people type them: `1 500`, `1500 Kč`, `1 500,00`, `1500,-`.
 * Gives null for anything else, and for `1.500` or `1,500`, which mean
 * different sums in Czech and in English.
 */
export function readTypedMoney(typed: string): Money | null {
  const text = typed
    .replace(/\s+/g, ' ')
    .replace(/^ ?czk|(kč|kc|czk) ?$/i, '')
    .trim()
    .replace(/[,.][-–]$/, '')
  const match = SPACED.exec(text) ?? DOTTED.exec(text) ?? COMMAS.exec(text)
  if (!match) return null
  const whole = (match[1] ?? match[3] ?? '').replace(/\D/g, '')
  return parseMoney(`${whole}.${match[2] ?? '0'}`)
}

const THOUSANDS_MARK = { cs: '.', en: ',' }
const IN_THOUSANDS = {
  cs: /^[^\d.,]*[1-9]\d{0,2}(?:[ .]\d{3})+(?:,\d*)?[^\d.,]*$/,
  en: /^[^\d.,]*[1-9]\d{0,2}(?:[ ,]\d{3})+(?:\.\d*)?[^\d.,]*$/,
}

/**
 * Where the writer's language is known, `500,000` in English and `500.000` in
 * Czech are clear. This writes them with spaces, which read the same in both.
 */
export function spaceThousands(typed: string, language: 'cs' | 'en'): string {
  return IN_THOUSANDS[language].test(typed)
    ? typed.replaceAll(THOUSANDS_MARK[language], ' ')
    : typed
}
