import {
  flatMarket,
  type MarketSource,
  replayedMarket,
} from '../../sandbox/market-source.ts'
import { createSandbox } from '../../sandbox/sandbox.ts'
import { STAND_IN_TOKEN } from '../../sandbox/stand-in.ts'
import { simulatedMarket } from '../../sandbox/simulated-market.ts'
import { connect } from '../database.ts'
import { createLogger } from '../logger.ts'
import { typedPath, webFolder } from '../places.ts'

export interface SandboxFlags {
  memory?: boolean
  port: number
  now?: Date
  market?: string
}

function chooseMarket(
  market: string | undefined
): MarketSource | Promise<MarketSource> {
  if (market === undefined) return simulatedMarket()
  if (market === 'flat') return flatMarket()
  return replayedMarket(typedPath(market))
}

export async function sandbox({
  memory = false,
  port,
  now,
  market,
}: SandboxFlags): Promise<void> {
  const source = await chooseMarket(market)
  const connection = memory
    ? await (await import('../../db/embedded.ts')).openEmbedded(null)
    : await connect()
  const webDir = webFolder()
  const running = await createSandbox({
    connection,
    market: source,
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
    `Sandbox: no real money moves, and prices are ${source.kind === 'history' ? 'replayed' : source.kind}.`
  )
  console.log(
    `App: ${address}/${webDir ? '' : ' (not built; ./run start builds it)'}`
  )
  console.log(`Staff console: ${address}/admin`)
  console.log(`API: ${address}/api/openapi.json`)
  if (running.standIn) {
    console.log(
      `Ready-made client: ${running.standIn.email} / ${running.standIn.password} (token ${STAND_IN_TOKEN})`
    )
  }
  await running.startJobs()
}
