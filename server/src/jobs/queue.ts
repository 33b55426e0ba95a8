import { type ConstructorOptions, PgBoss } from 'pg-boss'
import type { Logger } from 'pino'

import type { Context } from '../context.ts'
import type { Job } from './job.ts'

export interface Queue {
  wake: Context['wake']
  /** Makes this process a worker for these jobs. */
  work: (ctx: Context) => Promise<void>
  stop: () => Promise<void>
}

const HOUR = 3600

/** pg-boss keeps the schedule and hands each job's runs to the workers. */
export async function startQueue(
  options: ConstructorOptions,
  jobs: Job[],
  log: Logger
): Promise<Queue> {
  const boss = new PgBoss(options)
  const report = (error: Error): void =>
    log.error({ stack: error.stack }, 'job failed')
  boss.on('error', report)
  await boss.start()
  for (const { name, everyMinutes } of jobs) {
    // The next scheduled run is the retry.
    await boss.createQueue(name, {
      policy: 'short',
      retryLimit: 0,
      expireInSeconds: 2 * HOUR,
      deleteAfterSeconds: 24 * HOUR,
    })
    await boss.schedule(name, `*/${everyMinutes} * * * *`, null, {
      tz: 'Europe/Prague',
    })
  }
  return {
    wake(name, lanes = 1) {
      for (let lane = 0; lane < lanes; lane++) {
        boss.send(name, null, { singletonKey: String(lane) }).catch(report)
      }
    },
    async work(ctx) {
      for (const { name, lanes = 1, run } of jobs) {
        await boss.work(name, { localConcurrency: lanes }, () =>
          run(ctx).catch((error: Error) => {
            report(error)
            throw error
          })
        )
      }
    },
    stop: () => boss.stop(),
  }
}
