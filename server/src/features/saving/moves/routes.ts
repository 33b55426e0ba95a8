import { page } from '@autoinvest/contract/common'
import {
  move,
  moveOffer,
  movePreview,
  newMove,
} from '@autoinvest/contract/moves'

import type { Routes } from '../../../http/api.ts'
import { once } from '../../../http/idempotency.ts'
import { wholePage } from '../../../http/paging.ts'
import { offerMoves } from './offers.ts'
import { previewMove } from './preview.ts'
import { makeMove } from './service.ts'

export const moveRoutes: Routes = (api, outer) => {
  api.post(
    '/moves',
    {
      schema: {
        summary: 'Move an amount or all to another goal, without selling',
        body: newMove,
        response: { 201: move },
      },
    },
    async (request, reply) => {
      const made = await once(outer, request, ctx =>
        makeMove(ctx, request.userId, request.body)
      )
      return reply.status(201).send(made)
    }
  )

  api.post(
    '/moves/preview',
    {
      schema: {
        summary: 'Both goals after a move, and the trades that follow it',
        body: newMove,
        response: { 200: movePreview },
      },
    },
    ({ userId, body }) => previewMove(outer, userId, body)
  )

  api.get(
    '/moves/offers',
    {
      schema: {
        summary: 'Moves that would help a goal that is short',
        response: { 200: page(moveOffer) },
      },
    },
    ({ userId }) => offerMoves(outer, userId).then(wholePage)
  )
}
