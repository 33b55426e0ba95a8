import { byId, page, pageQuery } from '@autoinvest/contract/common'
import {
  draftGoal,
  goalChoices,
  goalPreview,
} from '@autoinvest/contract/goal-advice'
import {
  goal,
  goalDetail,
  goalEdit,
  goalOrder,
  newGoal,
} from '@autoinvest/contract/goals'

import type { Routes } from '../../../http/api.ts'
import { once } from '../../../http/idempotency.ts'
import { wholePage } from '../../../http/paging.ts'
import { previewGoal, readChoices } from './advice.ts'
import { listOrders } from './orders.ts'
import {
  createGoal,
  deleteGoal,
  editGoal,
  listGoals,
  showGoal,
} from './service.ts'

export const goalRoutes: Routes = (api, ctx) => {
  api.get(
    '/goals/choices',
    {
      schema: {
        summary: 'The models, funds and assumptions behind a plan',
        response: { 200: goalChoices },
      },
    },
    ({ userId }) => readChoices(ctx, userId)
  )

  api.post(
    '/goals/preview',
    {
      schema: {
        summary: 'The mix, outlook, risk and cost of a draft goal',
        body: draftGoal,
        response: { 200: goalPreview },
      },
    },
    request => previewGoal(ctx, request, request.body)
  )

  api.post(
    '/goals',
    {
      schema: {
        summary: 'Create a goal',
        body: newGoal,
        response: { 201: goalDetail },
      },
    },
    async (request, reply) => {
      const created = await once(ctx, request, inner =>
        createGoal(inner, request.userId, request.body)
      )
      return reply.status(201).send(created)
    }
  )

  api.get(
    '/goals',
    {
      schema: {
        summary: 'All goals, and how each stands',
        response: { 200: page(goal) },
      },
    },
    ({ userId }) => listGoals(ctx, userId).then(wholePage)
  )

  api.get(
    '/goals/:id',
    {
      schema: {
        summary: 'A goal with its holdings',
        params: byId,
        response: { 200: goalDetail },
      },
    },
    ({ userId, params }) => showGoal(ctx, userId, params.id)
  )

  api.patch(
    '/goals/:id',
    {
      schema: {
        summary: 'Edit or replace a goal',
        params: byId,
        body: goalEdit,
        response: { 200: goalDetail },
      },
    },
    ({ userId, params, body }) => editGoal(ctx, userId, params.id, body)
  )

  api.delete(
    '/goals/:id',
    {
      schema: {
        summary: 'Delete an empty goal',
        params: byId,
        response: { 200: goalDetail },
      },
    },
    ({ userId, params }) => deleteGoal(ctx, userId, params.id)
  )

  api.get(
    '/goals/:id/orders',
    {
      schema: {
        summary: "A goal's orders, newest first",
        params: byId,
        querystring: pageQuery,
        response: { 200: page(goalOrder) },
      },
    },
    ({ userId, params, query }) => listOrders(ctx, userId, params.id, query)
  )
}
