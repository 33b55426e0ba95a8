import type { Browser, Page } from 'playwright-core'
import { afterAll, afterEach, beforeAll } from 'vitest'

import { launchChromium } from '../../scripts/chromium.ts'
import { openPage, settled, type Visit } from './browser.ts'
import { violations } from './checks.ts'
import { type Sandbox, startSandbox } from './sandbox.ts'

type Prepare = (page: Page, language: 'cs' | 'en') => Promise<unknown>

/** One sandbox and one browser for a test file. Call it at the top level. */
export function useApp(...sandboxFlags: string[]) {
  let browser: Browser

  const app = {
    sandbox: undefined as unknown as Sandbox,

    open: (path: string, visit?: Visit) =>
      openPage(browser, app.sandbox.url + path, visit),

    /** axe's serious findings on the page, in the light and the dark theme. */
    async violations(page: Page) {
      const found: string[] = []
      // Halfway through a fade, a button has neither theme's colour.
      await page.addStyleTag({ content: '* { transition: none !important }' })
      for (const colorScheme of ['dark', 'light'] as const) {
        await page.emulateMedia({ colorScheme })
        await page.waitForFunction(
          wanted => document.documentElement.style.colorScheme === wanted,
          colorScheme
        )
        found.push(...(await violations(page)))
      }
      return found
    },

    /**
     * Writes e2e/output/NAME.png: the screen in both languages, themes and
     * widths. `prepare` brings it to the wanted state, once for each language.
     */
    async contactSheet(
      name: string,
      path: string,
      { prepare, height = 844, ...visit }: Visit & { prepare?: Prepare } = {}
    ) {
      const shots: Record<number, string[]> = { 390: [], 1280: [] }
      for (const language of ['cs', 'en'] as const) {
        const page = await app.open(path, { ...visit, height, language })
        await settled(page)
        await prepare?.(page, language)
        for (const width of [390, 1280]) {
          await page.setViewportSize({ width, height })
          for (const colorScheme of ['light', 'dark'] as const) {
            await page.emulateMedia({ colorScheme })
            await page.waitForTimeout(400)
            const png = (await page.screenshot()).toString('base64')
            shots[width].push(
              `<img width="${Math.min(width, 788)}" src="data:image/png;base64,${png}">`
            )
          }
        }
        await page.context().close()
      }
      const sheet = await browser.newPage({ viewport: { width: 1600, height } })
      await sheet.setContent(
        `<body style="margin:8px;background:gray;display:flex;flex-wrap:wrap;gap:8px">${Object.values(shots).flat().join('')}`
      )
      await sheet.screenshot({ path: `e2e/output/${name}.png`, fullPage: true })
    },
  }

  beforeAll(async () => {
    ;[app.sandbox, browser] = await Promise.all([
      startSandbox(...sandboxFlags),
      launchChromium(),
    ])
  })
  afterEach(async ({ task }) => {
    // A timeout alone does not say what happened instead.
    const [error] = task.result?.errors ?? []
    if (error) {
      error.message += `\n\nThe server said:\n${app.sandbox.output().slice(-1500)}`
      for (const page of browser.contexts().flatMap(each => each.pages())) {
        error.message += `\n${page.url()} shows:\n${await page.locator('body').ariaSnapshot()}`
        error.message += `\nIts alerts were: ${await page.evaluate('JSON.stringify(window.alerts)')}`
      }
    }
    await Promise.all(browser.contexts().map(context => context.close()))
  })
  afterAll(async () => {
    await Promise.all([browser?.close(), app.sandbox?.stop()])
  })
  return app
}
