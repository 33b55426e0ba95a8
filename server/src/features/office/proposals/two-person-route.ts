import { proposed, type Shown } from '@autoinvest/contract/proposals'
import type { FastifyRequest } from 'fastify'
import type * as z from 'zod'

import { type Context, inTransaction } from '../../../context.ts'
import type { Api } from '../../../http/api.ts'
import { invalid } from '../../../http/errors.ts'
import type { Prepared, Sent, StaffAction } from '../../../http/staff-action.ts'
import { hasColleague } from '../../people/staff/colleagues.ts'
import { propose } from './propose.ts'

interface Input<Params, Body> {
  params: Params
  body: Body
}

interface TwoPersonRoute<Params, Body, Result> extends Omit<
  StaffAction,
  'colleague'
> {
  method: 'POST' | 'PUT' | 'DELETE'
  url: string
  schema: {
    summary: string
    params?: z.ZodType<Params>
    body?: z.ZodType<Body>
    response: Record<number, z.ZodType>
  }
  /** Housekeeping that needs no colleague, and stays done if the action is refused. */
  first?: (ctx: Context) => Promise<void>
  /**
   * What the colleague sees, or null where this case needs none. It is read
   * again when she approves, and must come out the same. So it takes the locks
   * that `run` takes, and names all that `run` depends on, but not the time.
   */
  show: (ctx: Context, input: Input<Params, Body>) => Promise<Shown | null>
  /** Acts and audits, in a transaction. It is also tried, and undone, when proposed. */
  run: (
    ctx: Context,
    input: Input<Params, Body> & { staffId: string }
  ) => Promise<Result>
  /** The reply's status, if it is not the first of `response`. */
  status?: (result: Result) => number
}

function read<T>(schema: z.ZodType<T> | undefined, sent: unknown): T {
  const result = schema?.safeParse(sent ?? {})
  if (result?.error) throw invalid(schema!, sent)
  return result?.data as T
}

/** A staff action that answers 202 and waits, where its author has a colleague. */
export function addTwoPersonRoute<Params, Body, Result>(
  api: Api,
  outer: Context,
  route: TwoPersonRoute<Params, Body, Result>
): void {
  const { method, url, schema, roles, audits } = route
  const usualStatus = Number(Object.keys(schema.response)[0])
  // A proposal keeps what was sent, since a parsed amount is not JSON.
  const asSent = new WeakMap<FastifyRequest, Sent>()

  function colleague(sent: Sent): Prepared {
    const params = read(schema.params, sent.params)
    const body = read(schema.body, sent.body)
    return {
      show: ctx => route.show(ctx, { params, body }),
      run: (ctx, staffId) => route.run(ctx, { params, body, staffId }),
    }
  }

  api.route({
    method,
    url,
    config: { staff: { roles, audits, colleague } },
    schema: { ...schema, response: { ...schema.response, 202: proposed } },
    preValidation: async request => {
      const { params, body } = request
      asSent.set(request, { params, body: schema.body && body })
    },
    async handler(request, reply) {
      const { staffId } = request
      const sent = asSent.get(request)!
      const { show, run } = colleague(sent)
      const action = `${method} ${request.routeOptions.url}`
      await route.first?.(outer)
      const [status, result] = await inTransaction(outer, async ctx => {
        const shown = (await hasColleague(ctx, staffId)) && (await show(ctx))
        if (shown) {
          const draft = { action, sent, shown, staffId }
          return [202, { proposalId: await propose(ctx, draft, run) }]
        }
        const done = (await run(ctx, staffId)) as Result
        return [route.status?.(done) ?? usualStatus, done ?? null]
      })
      return reply.status(status as never).send(result as never)
    },
  })
}
