import { once } from 'node:events'
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { createInterface } from 'node:readline'
import { setTimeout as sleep } from 'node:timers/promises'

import { addDays } from '@autoinvest/core/calendar/days'
import { pragueInstant } from '@autoinvest/core/calendar/prague'
import { expect, onTestFinished, test } from 'vitest'

import { checkCrowd, seedCrowd } from '../scale/crowd.ts'
import { startChild } from '../scale/processes.ts'
import { payInto } from '../scale/world.ts'
import { today } from '../../src/context.ts'
import { verifyBooks } from '../../src/features/books/verify.ts'
import { runDueDays } from '../../src/jobs/daily-run/run.ts'
import { flatMarket } from '../../src/sandbox/market-source.ts'
import { revealPrices } from '../../src/sandbox/market.ts'
import { runCommand, startCommand } from '../command.ts'
import { makeGoal } from '../funded-goal.ts'
import { startPostgres } from '../postgres.ts'
import { startSandbox } from '../sandbox.ts'
import { keepPaying, post } from './http.ts'

const KILLS = Number(process.env.KILLS ?? 2)

const options = { timeout: 60_000 + KILLS * 60_000 }

async function onPostgres(settings?: string[]) {
  const postgres = await startPostgres(settings)
  const box = await startSandbox({ databaseUrl: postgres.url })
  onTestFinished(() => box.close().then(postgres.stop))
  return { postgres, box, db: box.ctx.db }
}

test(
  'a worker killed in mid-run leaves the rest of the day to the next one',
  options,
  async () => {
    const goals = 5000
    const { postgres, box, db } = await onPostgres()
    await seedCrowd(box, goals, 1)
    const paying = (
      await db
        .selectFrom('goals')
        .select('id')
        .where('name', 'like', '%7')
        .execute()
    ).map(goal => goal.id)
    for (let kill = 0; kill < KILLS; kill++) {
      const day = today(box.ctx)
      const done = async () =>
        (
          await db
            .selectFrom('runDays')
            .select('goals')
            .where('date', '=', day)
            .executeTakeFirst()
        )?.goals ?? 0
      await payInto(box.ctx, paying, 100)
      await box.clock.moveTo(pragueInstant(day, '20:00'))
      await revealPrices(flatMarket()).run(box.ctx)

      const worker = await startChild(postgres.url)
      const run = worker.ask('run', box.clock.now()).catch(() => {})
      while ((await done()) === 0) await sleep(2)
      await sleep((kill * 7) % 40)
      worker[Symbol.dispose]()
      await run

      await runDueDays(box.ctx)
      expect(await done()).toBe(goals)
      await checkCrowd(db, day)
      await box.clock.moveTo(pragueInstant(addDays(day, 1), '09:00'))
    }
    expect((await verifyBooks(db)).differences).toEqual([])
  }
)

test(
  'PostgreSQL crashing under load loses no acknowledged payment',
  options,
  async () => {
    const { postgres, box, db } = await onPostgres(['fsync=on'])
    const client = await box.client()
    const goal = await makeGoal(box, client)
    const api = await startChild(postgres.url)
    onTestFinished(api[Symbol.dispose])
    const { address } = await api.ask('serve', box.clock.now())

    let stopped = false
    const payers = Promise.all(
      [1, 2, 3].map(() =>
        keepPaying(address, client.token, goal.id, () => stopped)
      )
    )
    for (let kill = 0; kill < KILLS; kill++)
      await sleep(700).then(postgres.crash)
    await sleep(700)
    stopped = true
    const results = await payers

    const deposits = async () =>
      (await db.selectFrom('ledger').select('movementId').execute()).map(
        entry => entry.movementId
      )
    const [paid, unknown] = [
      results.flatMap(result => result.paid),
      results.flatMap(result => result.unknown),
    ]
    expect(await deposits()).toEqual(expect.arrayContaining(paid))
    for (const id of unknown)
      await post(address, `/sandbox/payments/${id}`, { outcome: 'paid' })
    expect((await deposits()).sort()).toEqual([...paid, ...unknown].sort())
    expect((await verifyBooks(db)).differences).toEqual([])
  }
)

test(
  'the embedded sandbox survives being killed in mid-write, and admits one process',
  options,
  async () => {
    const folder = await mkdtemp(join(tmpdir(), 'autoinvest-data-'))
    const env = { DATA_DIR: folder }
    const verify = () => runCommand(['verify'], env)
    let child
    async function kill() {
      if (child.kill('SIGKILL')) await once(child, 'exit')
    }
    async function start() {
      child = startCommand(
        ['sandbox', '--port', '0', '--market', 'flat'],
        env
      ).child
      for await (const line of createInterface(child.stdout)) {
        if (line.startsWith('App: ')) return new URL(line.split(' ')[1]).origin
      }
      throw new Error('The sandbox did not start')
    }
    onTestFinished(() => kill().then(() => rm(folder, { recursive: true })))

    let address = await start()
    expect(await verify()).toMatchObject({
      code: 1,
      stderr: expect.stringContaining('Another process is using the database'),
    })
    const { accessToken } = (
      await post(
        address,
        '/auth/login',
        (await post(address, '/sandbox/clients', {})).body
      )
    ).body
    const goal = (
      await post(address, '/goals', { name: 'Dům', type: 'house' }, accessToken)
    ).body
    const deposited = async () => {
      const reply = await fetch(`${address}/api/dashboard`, {
        headers: { authorization: `Bearer ${accessToken}` },
      })
      return Number((await reply.json()).depositedCzk)
    }

    let payments = 0
    for (let round = 0; round < KILLS; round++) {
      let stopped = false
      const payer = keepPaying(address, accessToken, goal.id, () => stopped)
      await sleep(1000 + ((round * 37) % 200)).then(kill)
      stopped = true
      const { paid, unknown } = await payer
      address = await start()
      expect(await deposited()).toBeGreaterThanOrEqual(
        (payments + paid.length) * 100
      )
      for (const id of [...paid.slice(-1), ...unknown])
        await post(address, `/sandbox/payments/${id}`, { outcome: 'paid' })
      payments += paid.length + unknown.length
      expect(await deposited()).toBe(payments * 100)
    }
    await kill()
    expect(await verify()).toMatchObject({
      code: 0,
      stdout: `The books agree with the ledger: 1 goals, ${payments} entries.\n`,
    })
  }
)
