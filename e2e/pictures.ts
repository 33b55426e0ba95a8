/** Takes the pictures of the README and of docs/goals.md. */
import { readFileSync } from 'node:fs'

import type { Page } from 'playwright-core'

import { launchChromium } from '../scripts/chromium.ts'
import { openPage, settled } from './support/browser.ts'
import { startSandbox } from './support/sandbox.ts'

const SCREEN = { width: 412, height: 830 }
/** The sandbox's banner, which the pictures leave out. */
const BANNER = 44
const FONT = readFileSync(
  'node_modules/@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf',
  'base64'
)
const STYLE = `
  @font-face { font-family: Inter; src: url(data:font/ttf;base64,${FONT}) }
  main { display: inline-grid; grid-auto-flow: column; gap: 24px; padding: 40px 34px; position: relative; background: #eef2ff }
  h2 { margin: 0 0 24px; font: 25px/33px Inter; text-align: center; color: #0a0a0a }
  main::after { content: 'The web app at a phone’s size, in the sandbox. Prices are simulated.'; position: absolute; inset: auto 0 12px; font: 13px sans-serif; text-align: center; color: #58667e }
  em { font-style: normal; color: #3861fb }
  img { display: block; padding-top: 12px; border: 8px solid #16181d; border-radius: 40px; background: white }`

const sandbox = await startSandbox(
  '--now',
  '2027-01-06T09:00:00Z',
  '--market',
  'simulated'
)
const browser = await launchChromium()
const screens: string[] = []

const open = (path: string, client) =>
  openPage(browser, sandbox.url + path, {
    client,
    width: SCREEN.width,
    height: SCREEN.height + BANNER,
  })

const press = (page: Page, role: 'button' | 'radio', name: string | RegExp) =>
  page.getByRole(role, { name }).first().tap()

async function capture(page: Page, caption?: string) {
  await settled(page)
  await page.waitForTimeout(800)
  const png = await page.screenshot({ clip: { x: 0, y: BANNER, ...SCREEN } })
  const image = `<img src="data:image/png;base64,${png.toString('base64')}">`
  screens.push(`<div>${caption ? `<h2>${caption}</h2>` : ''}${image}</div>`)
}

/** Writes the screens captured so far side by side. */
async function write(name: string) {
  const strip = await browser.newPage({
    viewport: { width: 1500, height: 1100 },
  })
  await strip.setContent(
    `<style>${STYLE}</style><main>${screens.splice(0).join('')}</main>`
  )
  await strip.locator('main').screenshot({ path: `docs/images/${name}.png` })
}

async function drawGoalFlow() {
  const page = await open('/goals/plan', await sandbox.newClient())
  await capture(page)
  await press(page, 'radio', /^A home/)
  await page.getByLabel('Target amount').fill('700 000')
  await press(page, 'radio', 'In 10 years')
  await capture(page)
  await press(page, 'button', 'Continue')
  await press(page, 'radio', /^For the target/)
  await capture(page)
  await write('goal-steps')

  await press(page, 'button', 'Show my plan')
  await capture(page)
  await press(page, 'button', /^In companies/)
  await capture(page)
  await press(page, 'button', /^A very bad year/)
  await capture(page)
  await write('goal-plan')
}

/** A saver after three years of monthly deposits, who plans her next goal. */
async function drawOverview() {
  const client = await sandbox.newClient()
  const goal = await client.newGoal(80_000, {
    name: 'Our home',
    type: 'house',
    riskLevel: 4,
    targetAmount: 250_000,
    targetDate: '2037-01-06',
  })
  await client.newGoal(30_000, { name: 'A rainy day', type: 'other' })
  for (let month = 0; month < 34; month++) {
    await sandbox.advance(30)
    await sandbox.payIn(goal, 2000)
  }
  await sandbox.advance(3)

  await capture(
    await open('/', client),
    'Pay in, and the rest<br>is <em>done for you</em>'
  )
  const page = await open('/goals/plan', client)
  await press(page, 'radio', /^Retirement/)
  await page.getByLabel('Target amount').fill('1 000 000')
  await press(page, 'radio', 'In 30 years')
  await press(page, 'button', 'Continue')
  await press(page, 'radio', /^For the target/)
  await press(page, 'button', 'Show my plan')
  await press(page, 'radio', /^No, without it/)
  await capture(page, 'A plan for each goal,<br>in <em>plain words</em>')
  await capture(
    await open('/activity', client),
    '<em>Every crown</em> in one list,<br>with its statements'
  )
  await write('overview')
}

try {
  await drawGoalFlow()
  await drawOverview()
} finally {
  await Promise.all([browser.close(), sandbox.stop()])
}
