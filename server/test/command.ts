import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { join } from 'node:path'
import { parseEnv } from 'node:util'

import { OWN_IBAN } from './bank-files.ts'

const MAIN = join(import.meta.dirname, '../src/cli/main.ts')

/** Starts `autoinvest` with these settings and no others. */
export function startCommand(args: string[], env = {}) {
  const child = spawn(process.execPath, [MAIN, ...args], {
    env: { PATH: process.env.PATH, ...env },
  })
  const said = { stdout: '', stderr: '' }
  child.stdout.on('data', chunk => (said.stdout += chunk))
  child.stderr.on('data', chunk => (said.stderr += chunk))
  const ended = once(child, 'close').then(([code]) => ({ code, ...said }))
  return { child, said, ended }
}

/** Runs `autoinvest` to its end. Gives `{ code, stdout, stderr }`. */
export const runCommand = (args: string[], env = {}) =>
  startCommand(args, env).ended

/** All that `serve` and `worker` demand, with new keys. */
export const productionSettings = async (
  databaseUrl: string,
  smtpUrl: string
) => ({
  ...parseEnv((await runCommand(['keys'])).stdout),
  DATABASE_URL: databaseUrl,
  PUBLIC_URL: 'https://invest.example.com',
  SMTP_URL: smtpUrl,
  MAIL_FROM: 'mail@example.com',
  DEALER_NAME: 'Obchodník a.s.',
  DEALER_ADDRESS: 'Zkušební 1, 110 00 Praha 1',
  DEALER_ID: '12345678',
  DEALER_IBAN: OWN_IBAN,
  PORT: '0',
})
