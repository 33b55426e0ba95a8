import {
  fundEvent,
  newFundEvent,
  type RecordedFundEvent,
} from '@autoinvest/contract/corrections'
import { priceText } from '@autoinvest/core/money/amounts'
import * as z from 'zod'

import type { Context } from '../../../context.ts'
import type { Routes } from '../../../http/api.ts'
import { STAFF_READS } from '../../../http/staff-action.ts'
import { lastRunDay } from '../../market/run-market.ts'
import { readFunds } from '../../market/store.ts'
import { addTwoPersonRoute } from '../proposals/two-person-route.ts'
import { recordFundEvent, showFundEvent } from './record.ts'

async function listFundEvents({ db }: Context): Promise<RecordedFundEvent[]> {
  const names = new Map(
    (await readFunds(db)).map(fund => [fund.isin, fund.name])
  )
  const lastRun = await lastRunDay(db)
  const rows = await db
    .selectFrom('fundEvents')
    .selectAll()
    .orderBy('id', 'desc')
    .execute()
  return rows.map(({ event, ...row }) => ({
    ...row,
    kind: event.kind,
    name: names.get(row.isin)!,
    into: event.into,
    intoName: names.get(event.into)!,
    ratio: event.kind === 'merger' ? priceText(BigInt(event.newUnits)) : null,
    close: event.kind === 'closure' ? event.close : null,
    applied: lastRun !== null && row.date <= lastRun,
  }))
}

export const fundEventRoutes: Routes = (api, outer) => {
  api.get(
    '/staff/fund-events',
    {
      config: STAFF_READS,
      schema: {
        summary: 'The funds that have merged or closed, or are about to',
        response: { 200: z.object({ items: z.array(fundEvent) }) },
      },
    },
    async () => ({ items: await listFundEvents(outer) })
  )

  addTwoPersonRoute(api, outer, {
    method: 'POST',
    url: '/staff/fund-events',
    roles: ['operator'],
    audits: ['fund.merger', 'fund.closure'],
    schema: {
      summary: "Record a fund's merger, new ISIN or closure",
      body: newFundEvent,
      response: { 201: fundEvent },
    },
    show: (ctx, { body }) => showFundEvent(ctx, body),
    async run(ctx, { body, staffId }) {
      const id = await recordFundEvent(ctx, staffId, body)
      return (await listFundEvents(ctx)).find(event => event.id === id)!
    },
  })
}
