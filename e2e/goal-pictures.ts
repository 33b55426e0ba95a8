/** Takes the pictures of docs/goals.md. */
import { launchChromium } from '../scripts/chromium.ts'
import { openPage, settled } from './support/browser.ts'
import { startSandbox } from './support/sandbox.ts'

const sandbox = await startSandbox('--now', '2027-01-06T09:00:00Z')
const browser = await launchChromium()

try {
  const client = await sandbox.newClient()
  const page = await openPage(browser, `${sandbox.url}/goals/plan`, { client })
  const press = (role: 'button' | 'radio', name: string | RegExp) =>
    page.getByRole(role, { name }).first().tap()

  const screens: string[] = []
  async function capture() {
    await settled(page)
    await page.waitForTimeout(500)
    screens.push((await page.screenshot()).toString('base64'))
  }

  /** Writes the screens captured so far side by side. */
  async function write(name: string) {
    const strip = await browser.newPage({
      viewport: { width: 1700, height: 900 },
    })
    const images = screens
      .splice(0)
      .map(png => `<img src="data:image/png;base64,${png}">`)
    await strip.setContent(
      `<main style="display:inline-flex;gap:12px;padding:12px;background:#e8e8ee">${images.join('')}</main>`
    )
    await strip.locator('main').screenshot({ path: `docs/images/${name}.png` })
  }

  await capture()
  await press('radio', /^A home/)
  await page.getByLabel('Target amount').fill('700 000')
  await press('radio', 'In 10 years')
  await capture()
  await press('button', 'Continue')
  await press('radio', '5,000 Kč')
  await capture()
  await write('goal-steps')

  await press('button', 'Show my plan')
  await capture()
  await press('button', /^In companies/)
  await capture()
  await press('button', /^A very bad year/)
  await capture()
  await write('goal-plan')
} finally {
  await Promise.all([browser.close(), sandbox.stop()])
}
