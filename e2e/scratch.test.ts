import { test } from 'vitest'
import { useApp } from './support/app.ts'
const app = useApp('--now', '2027-03-08T08:00:00Z')
test('pics', async () => {
  const client = await app.sandbox.newClient()
  const goals = [
    await client.newGoal(70_000, {
      name: 'Rezerva',
      type: 'reserve',
      targetAmount: 50_000,
      riskLevel: 2,
    }),
    await client.newGoal(10_000, {
      name: 'Byt',
      type: 'house',
      targetAmount: 45_000,
      targetDate: '2028-03-08',
      riskLevel: 4,
    }),
    await client.newGoal(0, { name: 'Penze', type: 'retirement' }),
  ]
  const page = await app.open('/split', { client })
  for (const [n, v] of [
    ['Rezerva', '50'],
    ['Byt', '30'],
    ['Penze', '20'],
  ])
    await page.getByLabel('Share of ' + n).fill(v)
  await page.getByRole('button', { name: 'Save the shares' }).click()
  await page.getByLabel('Password', { exact: true }).fill(client.password)
  await page.keyboard.press('Enter')
  await page.getByText('Your symbol for all goals').waitFor()
  const { variableSymbol } = await client.get('/split')
  const { paymentId } = await app.sandbox.payIn({ variableSymbol }, 5000)
  await app.sandbox.advance(1)
  let i = 0
  const shots = []
  for (const [path, h] of [
    [`/goals/${goals[1].id}`, 1500],
    [`/activity/${paymentId}`, 1500],
    ['/invest', 844],
    ['/invest?goalId=all', 844],
  ]) {
    const p = await app.open(path, {
      client,
      language: 'cs',
      height: h,
      width: 390,
    })
    await p
      .getByText(/Přesunout \d|Podíl 50|Částka pro|Do kterého/)
      .first()
      .waitFor()
    await p.waitForTimeout(1500)
    shots.push(
      `<img width=390 src="data:image/png;base64,${(await p.screenshot()).toString('base64')}">`
    )
    await p.context().close()
  }
  const s = await page
    .context()
    .browser()
    .newPage({ viewport: { width: 1600, height: 1500 } })
  await s.setContent(
    `<body style="margin:0;background:gray;display:flex;gap:8px;align-items:flex-start">${shots.join('')}`
  )
  await s.screenshot({ path: 'e2e/output/rest.png' })
}, 300000)
