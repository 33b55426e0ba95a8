import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { join } from 'node:path'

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
