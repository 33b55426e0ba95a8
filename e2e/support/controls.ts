import type { Locator, Page } from 'playwright-core'

export const button = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole('button', { name })

/** Waits for a text on the screen in front. */
export const seen = (page: Page, text: string | RegExp) =>
  page.getByText(text).locator('visible=true').first().waitFor()

/** Fills fields by their labels, and submits with Enter. */
export async function fillIn(page: Page, values: Record<string, string>) {
  for (const [label, value] of Object.entries(values))
    await page
      .getByLabel(label, { exact: true })
      .locator('visible=true')
      .fill(value)
  await page.keyboard.press('Enter')
}
