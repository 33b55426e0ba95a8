import { execFileSync } from 'node:child_process'
import { createRequire } from 'node:module'
import path from 'node:path'

export const APP_FOLDER = path.join(import.meta.dirname, '../app')

/** Runs `expo export` into a folder inside the app's, with no network. */
export function exportApp(folder: string, ...flags: string[]): void {
  const expo = createRequire(import.meta.url).resolve('expo/bin/cli')
  execFileSync(
    process.execPath,
    [expo, 'export', '--output-dir', folder, ...flags],
    {
      cwd: APP_FOLDER,
      env: {
        ...process.env,
        NODE_ENV: 'production',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
      },
      stdio: ['ignore', 'ignore', 'inherit'],
    }
  )
}
