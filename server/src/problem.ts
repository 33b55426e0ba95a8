import type { Text } from '@autoinvest/contract/text'

/** A refusal that the caller can act on, worded in both languages. */
export class Problem extends Error {
  readonly status: number
  readonly code: string
  readonly text: Text
  /** More fields for the reply, such as `field` or `retryAt`. */
  readonly extra: Record<string, unknown>

  constructor(
    status: number,
    code: string,
    text: Text,
    extra: Record<string, unknown> = {}
  ) {
    super(text.en)
    this.status = status
    this.code = code
    this.text = text
    this.extra = extra
  }
}

/** Also the answer for what belongs to another client. */
export const notFound = (): Problem =>
  new Problem(404, 'not_found', {
    cs: 'Nic takového jsme nenašli.',
    en: 'We could not find that.',
  })

export const unauthorized = (): Problem =>
  new Problem(401, 'unauthorized', {
    cs: 'Přihlaste se prosím znovu.',
    en: 'Please sign in again.',
  })

export const invalidField = (field: string, text: Text): Problem =>
  new Problem(400, 'invalid_request', text, { field })

/** Another member of staff got there first. */
export const alreadyDecided = (text: Text): Problem =>
  new Problem(409, 'already_decided', text)
