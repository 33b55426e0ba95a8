import { type Browser, chromium } from 'playwright-core'

import { findProgram } from './programs.ts'

const NAMES = ['chromium', 'chromium-browser', 'google-chrome']

export function chromiumPath(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    NAMES.map(name => findProgram(name)).find(Boolean)
  if (!executablePath) {
    throw new Error('Install Chromium, or set CHROMIUM_PATH to its program.')
  }
  return executablePath
}

export const launchChromium = (): Promise<Browser> =>
  chromium.launch({ executablePath: chromiumPath() })
