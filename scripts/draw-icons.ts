/** Draws the icons and the splash image in app/assets from the design tokens. */
import path from 'node:path'

import { mark, palettes } from '@autoinvest/contract/tokens'

import { launchChromium } from './chromium.ts'
import { APP_FOLDER } from './expo.ts'

interface Picture {
  pixels: number
  /** The mark's size, as a share of the picture's. */
  scale: number
  /** The corner radius of the blue ground. Without one, the ground is clear. */
  corner?: number
}

const PICTURES: Record<string, Picture> = {
  icon: { pixels: 1024, scale: 1, corner: 0 },
  'adaptive-icon': { pixels: 1024, scale: 0.66 },
  'notification-icon': { pixels: 96, scale: 1.4 },
  splash: { pixels: 512, scale: 1, corner: 12 },
  favicon: { pixels: 96, scale: 1.15, corner: 10 },
}

function svg({ scale, corner }: Picture): string {
  const { button, onButton } = palettes.light
  const ground =
    corner === undefined
      ? ''
      : `<rect width="100%" height="100%" rx="${corner}" fill="${button}"/>`
  return `<svg viewBox="0 0 ${mark.size} ${mark.size}" style="display:block">${ground}
    <path d="${mark.path}" fill="${onButton}" transform-origin="center" transform="scale(${scale})"/></svg>`
}

const browser = await launchChromium()
const page = await browser.newPage()
for (const [name, picture] of Object.entries(PICTURES)) {
  await page.setViewportSize({ width: picture.pixels, height: picture.pixels })
  await page.setContent(`<body style="margin:0">${svg(picture)}`)
  await page.screenshot({
    path: path.join(APP_FOLDER, 'assets', `${name}.png`),
    // The App Store refuses an icon that can be transparent.
    omitBackground: picture.corner !== 0,
  })
}
await browser.close()
