import { createHash } from 'node:crypto'
import { existsSync, readFileSync } from 'node:fs'

import { ibanOf } from '@autoinvest/contract/account-number'
import { beforeAll, expect, test } from 'vitest'

import { backOffice, saverWithGoal } from '../../../../test/back-office.ts'
import { gpc } from '../../../../test/bank-files.ts'
import { publicData } from '../../../../test/public-data.ts'
import { useSandbox } from '../../../../test/sandbox.ts'
import { applyImport, previewImport } from './service.ts'

const box = useSandbox()
let staff: Awaited<ReturnType<typeof backOffice>>
beforeAll(async () => void (staff = await backOffice(box)))

const ISIN = 'IE00B53L3W79'
const fundsFile = (rest: string) =>
  `isin,ticker,name,currency,ter,assetClass,exposure,sustainable\n${ISIN},SXRT,${rest},equity,europe,false`
const ratesFile = (...rows: string[]) =>
  ['date,base,quote,rate', ...rows].join('\n')
const closeOn = date => `date,isin,close,currency\n${date},IE00BF4RFH31,100,EUR`
const upload = async (kind: string, text: string) =>
  (await staff.upload(kind, text)).body

test('a preview says what the import will do, and stores nothing', async () => {
  const { symbol, value } = await saverWithGoal(box)
  const file = gpc(
    [
      { amount: 50_000, symbol },
      { amount: 5000, symbol },
    ],
    box.ctx.config.dealer
  )
  const preview = await upload('bank/preview', file)
  expect(preview).toMatchObject({
    read: 2,
    added: 1,
    queued: 1,
    creditedCzk: '500.00',
    warnings: [],
  })
  expect([await value(), await staff.queued(symbol)]).toEqual(['0.00', []])
  expect(await upload('bank', file)).toEqual(preview)
  expect(await value()).toBe('500.00')
})

test("a bad line refuses the whole file, in the caller's language", async () => {
  const { symbol, value } = await saverWithGoal(box)
  const file = `Datum;Objem;VS\n4.1.2027;500;${symbol}\n32.1.2027;500;${symbol}`
  const { status, body } = await staff.post('/staff/imports/bank', file, {
    'accept-language': 'cs',
    'content-type': 'text/csv',
  })
  expect([status, body.line, body.message]).toEqual([
    422,
    3,
    expect.stringMatching(/^Řádek 3: „32.1.2027“ není datum/),
  ])
  expect(await value()).toBe('0.00')
})

test("another account's statement and an empty upload are refused", async () => {
  expect((await upload('bank', gpc([{ amount: 50_000 }]))).message).toContain(
    'another account'
  )
  expect((await staff.post('/staff/imports/bank')).body.message).toBe(
    'The file is empty.'
  )
})

test('a statement that names no account needs staff to say that it is ours, and is kept with its audit entry', async () => {
  const { symbol, value } = await saverWithGoal(box)
  const file = `Datum;Objem;VS;Zaúčtováno\n4.1.2027;500;${symbol};Ano\n4.1.2027;900;${symbol};Ne`
  expect(await upload('bank/preview', file)).toMatchObject({
    namesNoAccount: true,
    added: 1,
    ignored: 1,
    warnings: [
      expect.stringContaining('not booked: 1'),
      expect.stringContaining('no usable balances'),
    ],
  })
  expect([(await upload('bank', file)).code, await value()]).toEqual([
    'no_account',
    '0.00',
  ])
  await upload('bank?ownAccount=true', file)
  expect(await value()).toBe('500.00')

  const [{ detail }] = (await staff.get('/staff/audit?q=import')).body.items
  const sha256 = createHash('sha256').update(file).digest('hex')
  expect(detail).toMatchObject({ sha256, ownAccount: true })
  const kept = await staff.get(`/staff/imports/bank/files/${sha256}`)
  expect(String(kept.body)).toBe(file)
})

test('a line dated after the next working day refuses its statement', async () => {
  const on = date => gpc([{ amount: 100, date }], box.ctx.config.dealer)
  expect((await upload('bank/preview', on('2027-01-05'))).queued).toBe(1)
  expect((await upload('bank', on('2027-04-01'))).message).toMatch(
    /^Line 2: The payment is dated 2027-04-01/
  )
})

test('the preview of a statement only reads', async () => {
  const { symbol } = await saverWithGoal(box)
  const bytes = Buffer.from(
    gpc([{ amount: 70_000, symbol }], box.ctx.config.dealer)
  )
  // Such a transaction refuses both writes and row locks.
  const report = await box.ctx.db
    .transaction()
    .setAccessMode('read only')
    .execute(db =>
      previewImport({ ...box.ctx, db }, { kind: 'bank', bytes, locale: 'en' })
    )
  expect(report.creditedCzk).toBe('700.00')
})

test('funds are added, updated and repeated, and keep their currency', async () => {
  expect(await upload('funds', fundsFile('Euro 50,EUR,0.001'))).toMatchObject({
    added: 1,
  })
  expect(await upload('funds', fundsFile('Euro 50,EUR,0.001'))).toMatchObject({
    added: 0,
    known: 1,
  })
  expect(await upload('funds', fundsFile('Euro 50,EUR,0.002'))).toMatchObject({
    changed: 1,
  })
  expect(
    (await upload('funds', fundsFile('Euro 50,USD,0.002'))).message
  ).toMatch(/^Line 2: .*currency EUR/)
  expect(
    (await upload('funds', fundsFile('X,EUR,0').replace('W79', 'W97'))).message
  ).toContain('check digit')
})

test('prices are harmless to repeat, and a bad tick waits for staff', async () => {
  const file = `date,isin,close,currency\n2026-12-29,${ISIN},100,EUR\n2026-12-30,${ISIN},1000,EUR`
  expect(await upload('prices', file)).toMatchObject({
    read: 2,
    added: 1,
    queued: 1,
  })
  expect(await upload('prices', file)).toMatchObject({
    added: 0,
    queued: 0,
    known: 2,
  })
})

test('a day with no close is reported, and the others are stored', async () => {
  const file = `date,isin,close,currency\n2026-12-23,${ISIN},100,EUR\n2026-12-28,${ISIN},null,EUR`
  expect(await upload('prices', file)).toMatchObject({
    added: 1,
    ignored: 1,
    warnings: [expect.stringContaining(`${ISIN} 2026-12-28`)],
  })
})

test('a close or a rate of a day that has not come refuses its file', async () => {
  const refusal = /^Line 2: 2027-01-05 has not come yet; today is 2027-01-04/
  expect((await upload('prices', closeOn('2027-01-05'))).message).toMatch(
    refusal
  )
  expect(
    (await upload('rates', ratesFile('2027-01-05,EUR,CZK,25'))).message
  ).toMatch(refusal)
})

test("today's close is refused until the exchange has closed", async () => {
  await box.play('advance', { minutes: 8 * 60 + 34 })
  expect((await upload('prices', closeOn('2027-01-04'))).message).toMatch(
    /^Line 2: The exchange has not closed yet.*after 17:35/
  )
  await box.play('advance', { minutes: 1 })
  expect(await upload('prices', closeOn('2027-01-04'))).toMatchObject({
    added: 1,
  })
})

test('a changed model waits for staff, and an unknown fund names its line', async () => {
  const file = 'family,riskLevel,isin,weight\nclassic,1,IE00B4L5Y983,1'
  const slot = async () => (await staff.get('/staff/models')).body.items[0]
  const weights = [{ isin: 'IE00B4L5Y983', weight: '1' }]
  expect(await upload('models/preview', file)).toMatchObject({ queued: 1 })
  expect((await slot()).imported).toBeNull()
  expect(await upload('models', file)).toMatchObject({ added: 0, queued: 1 })
  expect(await slot()).toMatchObject({
    versions: [{ version: 1 }],
    imported: { weights },
  })
  expect((await staff.get('/staff/queues')).body.models.count).toBe(1)
  expect(
    (await staff.get('/staff/audit?q=model.import')).body.items
  ).toMatchObject([{ subject: 'classic/1', detail: { weights } }])
  const discard = () => staff.delete('/staff/models/classic/1/draft')
  expect([(await discard()).status, (await discard()).status]).toEqual([
    200, 409,
  ])

  await upload('models', file)
  await staff.post('/staff/models', {
    family: 'classic',
    riskLevel: 1,
    weights: [{ isin: 'IE00B4L5Y983', percent: '100' }],
  })
  expect((await slot()).imported).toBeNull()
  expect(await upload('models', file)).toMatchObject({ queued: 0, known: 1 })
  expect(
    (await upload('models', file.replace('IE00B4L5Y983', 'US78462F1030')))
      .message
  ).toMatch(/^Line 2: .*not in the list/)
})

test('rates can be corrected until their day is run, and one that jumps waits for staff', async () => {
  const rate = (value: string) =>
    ratesFile(`2027-01-04,USD,CZK,${value}`, '2027-01-04,HUF,CZK,0.06')
  expect(await upload('rates', rate('21.5'))).toMatchObject({
    added: 1,
    ignored: 1,
  })
  expect(await upload('rates', rate('21.6'))).toMatchObject({ changed: 1 })
  expect(
    await upload('rates', ratesFile('2026-12-31,USD,CZK,216'))
  ).toMatchObject({ added: 0, queued: 1 })
  await box.advance(1)
  expect(await upload('rates', rate('21.6'))).toMatchObject({ known: 1 })
  expect((await upload('rates', rate('21.7'))).message).toContain(
    'That day has been run'
  )
})

const FIO = publicData('bank/fio-2017-masked.gpc')

test.skipIf(!existsSync(FIO))(
  'a real statement adds its 8 credits once',
  async () => {
    const { ctx } = box
    const dealer = { ...ctx.config.dealer, iban: ibanOf('2000000018/2010')! }
    const run = () =>
      applyImport(
        { ...ctx, config: { ...ctx.config, dealer } },
        { kind: 'bank', bytes: readFileSync(FIO), locale: 'en' },
        null
      )
    expect(await run()).toMatchObject({ queued: 8, debits: 27, known: 0 })
    expect(await run()).toMatchObject({ added: 0, queued: 0, known: 35 })
    const stored = await ctx.db
      .selectFrom('transfers')
      .select(ctx.db.fn.sum('amount').as('total'))
      .where('account', '=', dealer.iban)
      .where('kind', '=', 'credit')
      .execute()
    expect(stored).toEqual([{ total: 55_094_800n }])
  }
)

test('a large upload, which another thread reads, is reported and refused like a small one', async () => {
  const debits = new Array(2000).fill({ amount: -100 })
  const file = gpc([...debits, { amount: 5000 }], box.ctx.config.dealer)
  expect(await upload('bank/preview', file)).toMatchObject({
    debits: 2000,
    queued: 1,
    sample: [{ amount: '50.00' }],
  })
  expect(await upload('bank/preview', `${file}075 cut short`)).toMatchObject({
    code: 'bad_file',
    message: expect.stringMatching(/^Line 2003: /),
  })
})
