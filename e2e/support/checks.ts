import { gzipSync } from 'node:zlib'

import axe from 'axe-core'
import type { Page } from 'playwright-core'

/** axe's serious and critical findings on the page as it is, one a line. */
export async function violations(page: Page): Promise<string[]> {
  await page.evaluate(axe.source)
  const found = await page.evaluate<axe.Result[]>(
    'axe.run({ resultTypes: ["violations"] }).then(run => run.violations)'
  )
  return found
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html.slice(0, 200)}`)
    )
}

/** Visible texts that are clipped, or run past the side of the window. */
export function cutOff(page: Page): Promise<string[]> {
  return page.evaluate(`[...document.querySelectorAll('[dir=auto]')]
    .filter(text => text.checkVisibility({ opacityProperty: true }))
    .filter(text => text.textContent && !text.matches('textarea'))
    .filter(text => {
      const box = text.getBoundingClientRect()
      return box.right > innerWidth + 1 || box.left < -1 ||
        text.scrollWidth > text.clientWidth + 1
    })
    .map(text => text.textContent)`)
}

/** Doubles the texts as a phone's setting does: large figures grow by 30 % only. */
export async function enlargeText(page: Page): Promise<void> {
  await page.evaluate(`[...document.querySelectorAll('[dir=auto]')]
    .map(text => {
      const { fontSize, lineHeight } = getComputedStyle(text)
      return [text, parseFloat(fontSize), parseFloat(lineHeight)]
    })
    .forEach(([text, size, line]) => {
      const factor = size > 24 ? 1.3 : 2
      text.style.fontSize = size * factor + 'px'
      text.style.lineHeight = line * factor + 'px'
    })`)
}

/** Starts to count what a page fetches. The result gives the kilobytes so far. */
export function countBytes(page: Page) {
  const files: Promise<{ gzip: number; sent: number }>[] = []
  page.on('response', response => {
    files.push(
      response.body().then(async body => ({
        gzip: gzipSync(body, { level: 9 }).length,
        sent: (await response.request().sizes()).responseBodySize,
      }))
    )
  })
  return async (kind: 'gzip' | 'sent') =>
    (await Promise.all(files)).reduce((sum, file) => sum + file[kind], 0) / 1000
}
