import type { Locator, Page } from 'playwright-core'

export const button = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole('button', { name })

/** Waits for a text on the screen in front. */
export const seen = (page: Page, text: string | RegExp) =>
  page.getByText(text).locator('visible=true').first().waitFor()

/** The browser's Back over a dialog, where `goBack` would wait for a page that never comes. */
export async function pressBack(page: Page) {
  const browser = await page.context().newCDPSession(page)
  const { currentIndex, entries } = await browser.send(
    'Page.getNavigationHistory'
  )
  await browser.send('Page.navigateToHistoryEntry', {
    entryId: entries[currentIndex - 1]!.id,
  })
}

declare const alerts: string[]

/** Runs in each page, and notes the text of every alert as it appears. */
export const NOTE_ALERTS = `{
  window.alerts = []
  const shown = new WeakMap()
  new MutationObserver(() => {
    for (const alert of document.querySelectorAll('[role=alert]')) {
      if (shown.get(alert) !== alert.textContent) alerts.push(alert.textContent)
      shown.set(alert, alert.textContent)
    }
  }).observe(document, { subtree: true, childList: true, characterData: true })
}`

/** Waits for a toast, also one that has gone again. Each counts once, in order. */
export const told = (page: Page, start: string) =>
  page.waitForFunction(wanted => {
    const at = alerts.findIndex(text => text.startsWith(wanted))
    return alerts.splice(0, at + 1).length
  }, start)

/** Fills fields by their labels, and submits with Enter. */
export async function fillIn(page: Page, values: Record<string, string>) {
  for (const [label, value] of Object.entries(values))
    await page
      .getByLabel(label, { exact: true })
      .locator('visible=true')
      .fill(value)
  await page.keyboard.press('Enter')
}
