import Fastify from 'fastify'
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client'

import type { Context } from '../context.ts'
import { measureQueues } from '../features/office/queues.ts'
import { readWorkingDay } from '../features/office/today/working-day.ts'
import type { Api } from '../http/api.ts'
import { probeRoutes } from '../http/probes.ts'
import type { Job } from '../jobs/job.ts'

export interface Monitor {
  watch: (server: Api) => void
  timed: (job: Job) => Job
  close: () => Promise<void>
}

/** The state of the business, read from the database at each scrape. */
async function readGauges(ctx: Context): Promise<string> {
  const registry = new Registry()
  const gauge = (
    name: string,
    help: string,
    labelNames: string[] = []
  ): Gauge =>
    new Gauge({
      name: `autoinvest_${name}`,
      help,
      labelNames,
      registers: [registry],
    })
  const state = await Promise.all([
    readWorkingDay(ctx),
    measureQueues(ctx),
  ]).catch(() => null)
  gauge('database_up', '1 if the database answers').set(Number(!!state))
  if (!state) return registry.metrics()

  const [day, queues] = state
  gauge('halted', '1 while trading is halted').set(Number(day.halted))
  gauge('run_behind', '1 while a past day is not run').set(
    Number(day.runIsBehind)
  )
  gauge('failed_goals', 'Goals that the run is behind on').set(day.failedGoals)
  gauge('stale_quotes', 'Prices and rates that are stale or missing').set(
    [...day.prices, ...day.rates].filter(({ stale }) => stale).length
  )
  gauge(
    'differences',
    'Open differences from the bank, broker and custodian'
  ).set(queues.differences!.count)
  const items = gauge('queue_items', 'Items that wait for staff', ['queue'])
  const age = gauge('queue_age_seconds', 'The longest wait', ['queue'])
  const now = ctx.clock.now().getTime()
  for (const [queue, { count, oldestAt }] of Object.entries(queues)) {
    items.set({ queue }, count)
    age.set({ queue }, oldestAt ? (now - Date.parse(oldestAt)) / 1000 : 0)
  }
  return registry.metrics()
}

/** Serves metrics and probes on a port of their own, which is never published. */
export async function startMonitor(
  ctx: Context,
  host: string,
  port: number
): Promise<Monitor> {
  const registry = new Registry()
  collectDefaultMetrics({ register: registry })
  const requests = new Histogram({
    name: 'autoinvest_request_seconds',
    help: 'Time to answer a request',
    labelNames: ['method', 'route', 'status'],
    registers: [registry],
  })
  const jobs = new Histogram({
    name: 'autoinvest_job_seconds',
    help: 'Time that a run of a job took',
    labelNames: ['job', 'outcome'],
    buckets: [0.1, 1, 10, 60, 600],
    registers: [registry],
  })

  const side = Fastify()
  side.setSerializerCompiler(() => JSON.stringify)
  probeRoutes(side.withTypeProvider(), ctx)
  side.get('/metrics', async (_, reply) => {
    const text = `${await registry.metrics()}\n${await readGauges(ctx)}`
    return reply.type(registry.contentType).send(text)
  })
  ctx.log.info({ address: await side.listen({ host, port }) }, 'metrics')

  return {
    watch(server) {
      server.addHook('onResponse', ({ method, routeOptions }, reply, done) => {
        requests.observe(
          { method, route: routeOptions.url ?? '', status: reply.statusCode },
          reply.elapsedTime / 1000
        )
        done()
      })
    },
    timed: job => ({
      ...job,
      async run(context) {
        const finish = jobs.startTimer({ job: job.name })
        let outcome = 'failed'
        try {
          await job.run(context)
          outcome = 'done'
        } finally {
          finish({ outcome })
        }
      },
    }),
    close: () => side.close(),
  }
}
