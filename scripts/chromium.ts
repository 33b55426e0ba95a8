import { type Browser, chromium } from 'playwright-core'

import { findChromium } from './programs.ts'

export function chromiumPath(): string {
  const executablePath = findChromium()
  if (!executablePath) {
    throw new Error('Install Chromium, or set CHROMIUM_PATH to its program.')
  }
  return executablePath
}

export const launchChromium = (): Promise<Browser> =>
  chromium.launch({ executablePath: chromiumPath() })
