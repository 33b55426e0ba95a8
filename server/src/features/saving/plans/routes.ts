import { byId, page } from '@autoinvest/contract/common'
import { returnQuery, type ReturnTo } from '@autoinvest/contract/payments'
import {
  newPlan,
  planChange,
  plansQuery,
  type RecurringPlan,
  recurringPlan,
} from '@autoinvest/contract/plans'
import type { FastifyRequest } from 'fastify'

import type { Context } from '../../../context.ts'
import type { Routes } from '../../../http/api.ts'
import { once } from '../../../http/idempotency.ts'
import { readIdCursor, toPage } from '../../../http/paging.ts'
import { spendConfirmation } from '../../people/auth/confirmations.ts'
import { type PlanRow, presentPlan } from './plan.ts'
import { changePlan, createPlan, findPlans, readPlan } from './service.ts'

export const planRoutes: Routes = (api, outer) => {
  const confirmed = (
    request: FastifyRequest,
    returnTo: ReturnTo,
    work: (ctx: Context) => Promise<PlanRow>
  ): Promise<RecurringPlan> =>
    once(outer, request, async ctx => {
      await spendConfirmation(ctx, request)
      const viewer = { locale: request.locale, returnTo }
      return presentPlan(ctx, await work(ctx), viewer)
    })

  api.post(
    '/recurring-plans',
    {
      schema: {
        summary: 'Start a plan; needs X-Confirmation',
        body: newPlan,
        response: { 201: recurringPlan },
      },
    },
    async (request, reply) => {
      const { userId, body } = request
      const plan = await confirmed(request, body.returnTo, ctx =>
        createPlan(ctx, userId, body)
      )
      return reply.status(201).send(plan)
    }
  )

  api.get(
    '/recurring-plans',
    {
      schema: {
        summary: 'Active and paused plans, newest first',
        querystring: plansQuery,
        response: { 200: page(recurringPlan) },
      },
    },
    async ({ userId, locale, query: { goalId, cursor, limit, returnTo } }) => {
      const before = readIdCursor(cursor)
      const { items, nextCursor } = toPage(
        await findPlans(outer, userId, { goalId, before, limit: limit + 1 }),
        limit,
        plan => [plan.id],
        plan => presentPlan(outer, plan, { locale, returnTo })
      )
      return { items: await Promise.all(items), nextCursor }
    }
  )

  api.get(
    '/recurring-plans/:id',
    {
      schema: {
        summary: 'One plan',
        params: byId,
        querystring: returnQuery,
        response: { 200: recurringPlan },
      },
    },
    async ({ userId, locale, params, query }) => {
      const plan = await readPlan(outer, userId, params.id)
      return presentPlan(outer, plan, { locale, ...query })
    }
  )

  api.patch(
    '/recurring-plans/:id',
    {
      schema: {
        summary: 'Change, pause, resume or cancel a plan; needs X-Confirmation',
        params: byId,
        body: planChange,
        response: { 200: recurringPlan },
      },
    },
    request => {
      const { userId, params, body } = request
      return confirmed(request, body.returnTo, ctx =>
        changePlan(ctx, userId, params.id, body)
      )
    }
  )

  api.delete(
    '/recurring-plans/:id',
    {
      schema: {
        summary: 'Cancel a plan; needs X-Confirmation',
        params: byId,
        response: { 200: recurringPlan },
      },
    },
    request =>
      confirmed(request, 'web', ctx =>
        changePlan(ctx, request.userId, request.params.id, {
          status: 'cancelled',
        })
      )
  )
}
