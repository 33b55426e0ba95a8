import { today } from '../../context.ts'
import { createSandbox } from '../../sandbox/sandbox.ts'
import { STAND_IN_TOKEN } from '../../sandbox/stand-in.ts'
import { nameOf, sandboxDatabase } from '../chosen-database.ts'
import { connect } from '../database.ts'
import { createLogger } from '../logger.ts'
import { webFolder } from '../places.ts'
import { settleStart } from './sandbox-start.ts'

export interface SandboxFlags {
  memory?: boolean
  port: number
  now?: Date
  market?: string
}

export async function sandbox({
  memory = false,
  port,
  ...flags
}: SandboxFlags): Promise<void> {
  const connection = memory
    ? await (await import('../../db/embedded.ts')).openEmbedded(null)
    : await connect(sandboxDatabase())
  const { market, now } = await settleStart(connection.db, flags)
  const webDir = webFolder()
  const running = await createSandbox({
    connection,
    market,
    log: createLogger('warn'),
    now,
    webDir,
    standIn: memory,
  })
  const address = await running.server.listen({ host: '127.0.0.1', port })
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(
      signal,
      () => void running.close().finally(() => process.exit())
    )
  }

  console.log(
    `Sandbox: no real money moves, and prices are ${market.span ? `replayed from ${market.span.join(' to ')}` : market.kind}. Its date is ${today(running.ctx)}.`
  )
  console.log(
    `App: ${address}/${webDir ? '' : ' (not built; ./run start builds it)'}`
  )
  console.log(`Staff console: ${address}/admin`)
  console.log(`API: ${address}/api/openapi.json`)
  console.log(`Database: ${memory ? 'in memory' : nameOf(sandboxDatabase())}`)
  if (running.standIn) {
    console.log(
      `Ready-made client: ${running.standIn.email} / ${running.standIn.password} (token ${STAND_IN_TOKEN})`
    )
  }
  await running.startJobs()
}
