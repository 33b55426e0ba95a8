import { openAsBlob } from 'node:fs'
import { readFile } from 'node:fs/promises'
import { join } from 'node:path'

import { expect, onTestFinished, test } from 'vitest'

import { openEmbedded } from '../../src/db/embedded.ts'
import { accountBalance } from '../../src/features/books/ledger.ts'
import { verifyBooks } from '../../src/features/books/verify.ts'
import { readReconciliation } from '../../src/features/office/reconciliation/report.ts'
import { flatMarket } from '../../src/sandbox/market-source.ts'
import { bankAccount, reconciler } from '../bank-account.ts'
import { startSandbox } from '../sandbox.ts'
import { liveTwoMonths, lookClosely, wobbly } from './under-way.ts'

// Release 0.1.0 wrote both files: the database after `leaveMuchUnderWay`, and
// what `lookClosely` saw in it then and after `liveTwoMonths`.
const at = (name: string) => join(import.meta.dirname, 'under-way', name)

test('what was under way in 0.1.0 ends, to the haléř, as that release would have ended it', async () => {
  const { now, signIns, seen, later } = JSON.parse(
    await readFile(at('0.1.0.json'), 'utf8')
  )
  const box = await startSandbox({
    connection: await openEmbedded(null, await openAsBlob(at('0.1.0.backup'))),
    market: wobbly(flatMarket()),
  })
  onTestFinished(box.close)
  const { db } = box.ctx
  const look = () =>
    Promise.all(signIns.map(signIn => lookClosely(box, signIn)))
  await box.clock.moveTo(new Date(now))

  expect(await look()).toEqual(seen)
  expect((await accountBalance(db, 'unmatched')).crowns).toBe(77_700n)
  expect((await accountBalance(db, 'acquirer')).crowns).toBe(0n)
  expect((await accountBalance(db, 'house')).units.size).toBe(0)
  expect((await accountBalance(db, 'broker')).crowns).toBe(0n)
  expect((await verifyBooks(db)).differences).toEqual([])

  await liveTwoMonths(box)

  expect(await look()).toMatchObject(later)
  expect((await readReconciliation(box.ctx)).differences).toEqual([])
  expect((await verifyBooks(db)).differences).toEqual([])
})

test('its first statement shows all that the old books missed as one opening balance', async () => {
  const { now } = JSON.parse(await readFile(at('0.1.0.json'), 'utf8'))
  const box = await startSandbox({
    connection: await openEmbedded(null, await openAsBlob(at('0.1.0.backup'))),
    unplayed: ['sandbox-bank'],
  })
  onTestFinished(box.close)
  await box.clock.moveTo(new Date(now))
  const staff = await reconciler(box)
  const ofBank = async () =>
    (await staff.page()).differences.filter(
      ({ kind }) => !/custody|fill/.test(kind)
    )

  await staff.take(
    bankAccount(900_000_00)(box, [{ amount: -123_00, date: '2027-01-04' }])
  )
  expect(await ofBank()).toMatchObject([{ kind: 'opening_balance' }])
  await staff.book('opening_balance', 'house')

  expect(await ofBank()).toEqual([])
  expect(await staff.page()).toMatchObject({
    bankCzk: '899877.00',
    feesCzk: '0.00',
  })
})
