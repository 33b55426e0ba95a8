import type { Locale } from '@autoinvest/contract/text'
import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify'
import type { ZodTypeProvider } from 'fastify-type-provider-zod'

import type { Context } from '../context.ts'

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>

/** One feature's routes, under `/api`. */
export type Routes = (api: Api, ctx: Context) => void

/** The client behind a request, and the language of its reply. */
export interface Caller {
  userId: string
  locale: Locale
}

/** Each turns a bearer token into its owner's id, or null. */
export interface Guards {
  client: (token: string) => Promise<string | null>
  staff: (token: string) => Promise<string | null>
}

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Unless it says so, a route needs a client's token, or staff's under `/staff`. */
    public?: boolean
    /** Called by machines all day, so neither logged nor limited. */
    probe?: boolean
    /** Outside the rate limits. It must refuse a stranger without a query. */
    unlimited?: boolean
  }
  interface FastifyRequest {
    userId: string
    staffId: string
    locale: Locale
  }
}
