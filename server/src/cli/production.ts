import { type Context, createContext, systemClock } from '../context.ts'
import { migrate } from '../db/migrate.ts'
import { claimDatabase } from '../db/mode.ts'
import { openPostgres } from '../db/postgres.ts'
import { openRequestPools } from '../db/request-pools.ts'
import { checkDataKeys } from '../features/people/staff/accounts.ts'
import { JOBS } from '../jobs/all.ts'
import { type Queue, startQueue } from '../jobs/queue.ts'
import { nameOf, sandboxAsked } from './chosen-database.ts'
import { checkSettings, productionConfig, setting } from './environment.ts'
import { createLogger } from './logger.ts'
import { type Monitor, startMonitor } from './monitor.ts'

/** Under the 30 seconds that a container gets before it is killed. */
const SHUTDOWN_MS = 25_000

export interface Process {
  ctx: Context
  queue: Queue
  monitor: Monitor | null
  /** Adds a step to the shutdown. Later steps run first. */
  onStop: (step: () => Promise<unknown>) => void
}

function stopOnSignal(ctx: Context): Process['onStop'] {
  const steps: (() => Promise<unknown>)[] = []
  let stopping = false
  async function stop(signal: string): Promise<void> {
    if (stopping) return
    stopping = true
    ctx.log.info({ signal }, 'stopping')
    // Work that is cut short rolls back, and the next worker takes it up.
    setTimeout(() => process.exit(1), SHUTDOWN_MS)
    for (const step of steps.toReversed()) await step()
    ctx.log.info('stopped')
    process.exit(0)
  }
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, stop)
  return step => void steps.push(step)
}

/** On a connection of its own, since a migration may wait longer than a request. */
async function prepareDatabase(
  url: string,
  log: Context['log']
): Promise<void> {
  const { db, close } = openPostgres(url)
  await migrate(db, line => log.info(line))
  await claimDatabase(db, 'production')
  await close()
}

/** What `serve` and `worker` share: settings, database, queue and metrics. */
export async function startProcess(role: 'api' | 'worker'): Promise<Process> {
  const { env } = process
  if (sandboxAsked())
    throw new Error(
      'This command runs production. For a sandbox, run `autoinvest sandbox`.'
    )
  checkSettings(env)
  const log = createLogger('info').child({ role })
  const url = setting(env, 'DATABASE_URL')
  log.info({ database: nameOf({ url }) }, 'opening the database')
  await prepareDatabase(url, log)
  const working = role === 'worker'
  const { bossOptions, close, ...database } = working
    ? openPostgres(url)
    : openRequestPools(url)
  const ctx = createContext({
    ...database,
    log,
    clock: systemClock,
    config: { ...productionConfig(env) },
    wake: (...job) => queue.wake(...job),
  })
  await checkDataKeys(ctx)
  const onStop = stopOnSignal(ctx)
  onStop(close)

  const port = setting(env, 'METRICS_PORT')
  const monitor =
    port === undefined
      ? null
      : await startMonitor(ctx, setting(env, 'METRICS_HOST'), port)
  if (monitor) onStop(monitor.close)

  const queue = await startQueue(
    { ...bossOptions, schedule: working, supervise: working },
    JOBS.map(job => monitor?.timed(job) ?? job),
    log
  )
  onStop(queue.stop)
  return { ctx, queue, monitor, onStop }
}
