import { health } from '@autoinvest/contract/common'
import { sql } from 'kysely'

import { Problem } from '../problem.ts'
import type { Routes } from './api.ts'

const config = { public: true, probe: true }

export const probeRoutes: Routes = (api, ctx) => {
  const state = (): { mode: typeof ctx.config.mode; now: string } => ({
    mode: ctx.config.mode,
    now: ctx.clock.now().toISOString(),
  })
  const response = { 200: health }

  api.get(
    '/live',
    { config, schema: { summary: 'Answers while it runs', response } },
    state
  )

  api.get(
    '/health',
    { config, schema: { summary: 'Answers when ready', response } },
    async () => {
      await sql`select 1`.execute(ctx.db).catch(() => {
        throw new Problem(503, 'not_ready', {
          cs: 'Databáze neodpovídá.',
          en: 'The database is not answering.',
        })
      })
      return state()
    }
  )
}
