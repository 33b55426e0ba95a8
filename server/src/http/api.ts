import type { StaffRole } from '@autoinvest/contract/staff-roles'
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
import type { StaffAction } from './staff-action.ts'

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

/** Each turns a bearer token into its owner, or null. */
export interface Guards {
  client: (token: string) => Promise<string | null>
  staff: (
    token: string
  ) => Promise<{ staffId: string; role: StaffRole } | undefined>
}

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Unless it says so, a route needs a client's token, or staff's under `/staff`. */
    public?: boolean
    /** Every route that needs staff's token declares this. */
    staff?: StaffAction
    /** Called by machines all day, so neither logged nor limited. */
    probe?: boolean
    /** Outside the rate limits. It must refuse a stranger without a query. */
    unlimited?: boolean
  }
  interface FastifyInstance {
    /** What the staff routes declare, by their method and address. */
    staffActions: Map<string, StaffAction>
  }
  interface FastifyRequest {
    userId: string
    staffId: string
    locale: Locale
  }
}
