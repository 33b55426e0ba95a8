import { type Locale, type Text, translated } from '@autoinvest/contract/text'
import type {
  FastifyError,
  FastifyReply,
  FastifyRequest,
  FastifySchemaCompiler,
} from 'fastify'
import * as z from 'zod'

import { gaveUpWaiting } from '../db/request-pools.ts'
import { invalidField, notFound, Problem } from '../problem.ts'

const ZOD_WORDS = {
  cs: z.locales.cs().localeError,
  en: z.locales.en().localeError,
}

/** PostgreSQL stores neither a NUL nor half of a surrogate pair. */
function unstorableField(
  value: unknown,
  path: string,
  depth: number
): string | null {
  if (typeof value === 'string')
    return value.includes('\0') || !value.isWellFormed() ? path : null
  if (typeof value !== 'object' || value === null || ArrayBuffer.isView(value))
    return null
  if (depth === 0) return path
  for (const [key, inner] of Object.entries(value)) {
    const field = unstorableField(
      inner,
      path ? `${path}.${key}` : key,
      depth - 1
    )
    if (field !== null) return field
  }
  return null
}

export function invalid(schema: z.ZodType, data: unknown): Problem {
  const firstIssue = (locale: Locale): z.core.$ZodIssue =>
    schema.safeParse(data, { error: ZOD_WORDS[locale] }).error!.issues[0]!
  const field = firstIssue('en').path.join('.')
  const words = (locale: Locale): string => {
    const { message } = firstIssue(locale)
    return (
      translated(message, locale) ?? (field ? `${field}: ${message}` : message)
    )
  }
  return new Problem(
    400,
    'invalid_request',
    { cs: words('cs'), en: words('en') },
    field ? { field } : {}
  )
}

const MAX_NESTING = 8

export const validatorCompiler: FastifySchemaCompiler<z.ZodType> =
  ({ schema, httpPart }) =>
  given => {
    const data = given ?? (httpPart === 'body' ? {} : given)
    const field = unstorableField(data, '', MAX_NESTING)
    if (field !== null) {
      const text = {
        cs: `${field}: obsahuje něco, co nelze uložit.`,
        en: `${field}: holds something that cannot be stored.`,
      }
      return { error: invalidField(field, text) }
    }
    const result = schema.safeParse(data)
    if (result.success) return { value: result.data }
    return { error: httpPart === 'params' ? notFound() : invalid(schema, data) }
  }

const REFUSALS: Record<number, [string, Text]> = {
  400: [
    'invalid_request',
    {
      cs: 'Požadavek se nepodařilo přečíst.',
      en: 'The request could not be read.',
    },
  ],
  413: [
    'too_large',
    { cs: 'Požadavek je příliš velký.', en: 'The request is too large.' },
  ],
  415: [
    'unsupported_type',
    {
      cs: 'Tento typ obsahu nepřijímáme.',
      en: 'This content type is not accepted.',
    },
  ],
  429: [
    'too_many_requests',
    {
      cs: 'Příliš mnoho pokusů. Zkuste to za chvíli.',
      en: 'Too many requests. Try again in a moment.',
    },
  ],
  500: [
    'server_error',
    {
      cs: 'Něco se u nás pokazilo. Zkuste to prosím znovu.',
      en: 'Something went wrong on our side. Please try again.',
    },
  ],
  503: [
    'busy',
    {
      cs: 'Právě máme plné ruce práce. Zkuste to prosím za chvíli.',
      en: 'We are busy just now. Please try again in a moment.',
    },
  ],
}

function asProblem(error: FastifyError | Problem): Problem {
  if (error instanceof Problem) return error
  if (gaveUpWaiting(error)) return new Problem(503, ...REFUSALS[503]!)
  const status =
    error.statusCode && error.statusCode < 500 ? error.statusCode : 500
  return new Problem(status, ...(REFUSALS[status] ?? REFUSALS[400]!))
}

export function sendError(
  error: FastifyError | Problem,
  request: FastifyRequest,
  reply: FastifyReply
): void {
  const { status, code, text, extra } = asProblem(error)
  // Not the whole error: the database's has the row's values in it.
  if (status >= 500) request.log.error({ stack: error.stack }, 'request failed')
  void reply
    .status(status)
    .type('application/json')
    .serializer(JSON.stringify)
    .send({ ...extra, code, message: text[request.locale ?? 'cs'] })
}
