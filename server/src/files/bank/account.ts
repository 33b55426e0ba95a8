import {
  compact,
  CZECH_IBAN,
  czechParts,
} from '@autoinvest/contract/account-number'

/** `19-2000145399/0800` for a Czech IBAN, and null for any other. */
export function nationalForm(iban: string): string | null {
  const parts = CZECH_IBAN.test(iban) && czechParts(iban)
  if (!parts) return null
  const prefix = Number(parts.prefix) > 0 ? `${Number(parts.prefix)}-` : ''
  return `${prefix}${Number(parts.number)}/${parts.bank}`
}

/** Whether the text names that account. GPC files leave the bank out. */
export function namesAccount(written: string, iban: string): boolean {
  const text = compact(written)
  const parts = czechParts(text)
  const own = czechParts(iban)
  if (!parts || !own) return text === iban
  return (
    parts.prefix === own.prefix &&
    parts.number === own.number &&
    (parts.bank === '' || parts.bank === own.bank)
  )
}
