// An API process or a worker, as production has them, told by messages what to do.
import { pino } from 'pino'

import { createContext, keepRemembering } from '../../src/context.ts'
import { openPostgres } from '../../src/db/postgres.ts'
import { openRequestPools } from '../../src/db/request-pools.ts'
import { guardsFor, ROUTES } from '../../src/features/routes.ts'
import type { Routes } from '../../src/http/api.ts'
import { buildServer } from '../../src/http/server.ts'
import { dailyRun } from '../../src/jobs/daily-run/run.ts'
import { statementsJob } from '../../src/jobs/statements.ts'
import { providerRoutes } from '../../src/sandbox/checkout/routes.ts'
import { sandboxConfig } from '../../src/sandbox/config.ts'
import type { Answer, Task } from './processes.ts'

const url = process.argv[2]!
const { db } = openPostgres(url)
let now = new Date()
const ctx = createContext({
  db,
  clock: { now: () => now, real: () => new Date() },
  config: await sandboxConfig(db, () => 'http://localhost'),
  log: pino({ level: process.env.LOG_LEVEL ?? 'silent' }),
})

const emptyRoute: Routes = api => void api.get('/empty', async () => ({}))

async function perform({ task }: Task): Promise<string> {
  if (task === 'serve') {
    const { db, transact } = openRequestPools(url)
    const api = createContext({ ...ctx, db, transact })
    keepRemembering(api)
    const server = await buildServer(api, {
      routes: [...ROUTES, providerRoutes, emptyRoute],
      guards: guardsFor(api),
      webDir: null,
    })
    return server.listen({ host: '127.0.0.1', port: 0 })
  }
  if (task === 'statements') await statementsJob.run(ctx)
  if (task === 'run')
    await Promise.all(
      Array.from({ length: dailyRun.lanes ?? 1 }, () => dailyRun.run(ctx))
    )
  return ''
}

process.on('message', async (task: Task) => {
  now = new Date(task.now)
  const address = await perform(task)
  process.send!({
    address,
    peakMegabytes: process.resourceUsage().maxRSS / 1024,
  } satisfies Answer)
})
process.on('disconnect', () => process.exit())
process.send!({})
