import type { Browser, Page } from 'playwright-core'

import { NOTE_ALERTS } from './controls.ts'
import type { Client } from './sandbox.ts'

export interface Visit {
  /** Opens the page signed in as this client. */
  client?: Client
  width?: number
  height?: number
  theme?: 'light' | 'dark'
  language?: 'cs' | 'en'
}

/** Opens an address in a fresh profile: by default a phone's width, in English. */
export async function openPage(
  browser: Browser,
  address: string,
  {
    client,
    width = 390,
    height = 844,
    theme = 'light',
    language = 'en',
  }: Visit = {}
): Promise<Page> {
  const { origin } = new URL(address)
  // What the app stores once a client has signed in.
  const stored = client && {
    name: 'persist:autoinvest',
    value: JSON.stringify({
      session: JSON.stringify({ email: client.email, signedIn: true }),
      _persist: JSON.stringify({ version: 1, rehydrated: true }),
    }),
  }
  const context = await browser.newContext({
    baseURL: origin,
    viewport: { width, height },
    colorScheme: theme,
    locale: language === 'cs' ? 'cs-CZ' : 'en-GB',
    hasTouch: width < 900,
    reducedMotion: 'reduce',
    storageState: {
      cookies: [],
      origins: stored ? [{ origin, localStorage: [stored] }] : [],
    },
  })
  context.setDefaultTimeout(30_000)
  await context.addInitScript(NOTE_ALERTS)
  if (client) {
    await context.request.post('/api/auth/login', {
      headers: { 'X-Client': 'web' },
      data: { email: client.email, password: client.password },
      failOnStatusCode: true,
    })
  }
  const page = await context.newPage()
  page.on('pageerror', error => console.error('In the page:', error))
  await page.goto(address)
  return page
}

/** Waits until the app has drawn and nothing on it is loading. */
export async function settled(page: Page): Promise<void> {
  await page
    .locator('#root [role=heading], #root h1, #root h2')
    .locator('visible=true')
    .first()
    .waitFor()
  await page.waitForLoadState('networkidle')
  await page
    .getByRole('progressbar', { name: /^(Loading|Načítáme)$/ })
    .first()
    .waitFor({ state: 'hidden' })
}
