import { once } from 'node:events'
import { mkdtemp, rename, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { delimiter, join } from 'node:path'

import { simpleParser } from 'mailparser'
import { SMTPServer } from 'smtp-server'
import { vi } from 'vitest'

import { postgresFolder } from '../../scripts/programs.ts'
import { productionSettings, runCommand, startCommand } from './command.ts'
import { startPostgres } from './postgres.ts'

export const eventually = <T>(check: () => T | Promise<T>) =>
  vi.waitFor(check, { timeout: 120_000, interval: 100 })

async function startSmtp() {
  const inbox: { to: string; text: string }[] = []
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    closeTimeout: 100,
    async onData(stream, { envelope }, done) {
      const { text } = await simpleParser(stream)
      inbox.push({ to: envelope.rcptTo[0].address, text })
      done()
    },
  })
  const socket = server.listen(0, '127.0.0.1')
  await once(socket, 'listening')
  return { inbox, server, url: `smtp://127.0.0.1:${socket.address().port}` }
}

/** Two API processes and a worker in production mode, with PostgreSQL and SMTP. */
export async function deploy(start: string) {
  const [postgres, smtp, folder] = await Promise.all([
    startPostgres(),
    startSmtp(),
    mkdtemp(join(tmpdir(), 'autoinvest-deployment-')),
  ])
  const env = {
    ...(await productionSettings(postgres.url, smtp.url)),
    PATH: [postgresFolder(), process.env.PATH].join(delimiter),
    NODE_OPTIONS: `--import ${import.meta.resolve('./shifted-clock.ts')}`,
    CLOCK_FILE: join(folder, 'clock'),
    METRICS_PORT: '0',
  }

  let shift = 0
  async function moveTo(instant: string) {
    shift = Date.parse(instant) - Date.now()
    await writeFile(`${env.CLOCK_FILE}.next`, String(shift))
    await rename(`${env.CLOCK_FILE}.next`, env.CLOCK_FILE)
  }
  await moveTo(start)

  // All three at once, so that they race to set up the empty database.
  const processes = ['serve', 'serve', 'worker'].map(role =>
    startCommand([role], env)
  )
  const logged = ({ said, ended }, pattern: RegExp) =>
    Promise.race([
      eventually(() => said.stderr.match(pattern)[1]),
      ended.then(({ stderr }) => Promise.reject(new Error(stderr))),
    ])
  async function stop() {
    for (const { child } of processes) child.kill('SIGKILL')
    smtp.server.close()
    await Promise.all([postgres.stop(), rm(folder, { recursive: true })])
  }
  const [first, second, metrics] = await Promise.all([
    logged(processes[0], /listening at (http[^"]+)/),
    logged(processes[1], /listening at (http[^"]+)/),
    logged(processes[0], /"address":"(http[^"]+)/),
    logged(processes[2], /(working)/),
  ]).catch(async error => {
    await stop()
    throw error
  })

  let turn = 0
  /** Calls the two API processes in turn. Gives `{ status, body, headers }`. */
  const caller =
    (token?: string) =>
    async (route: string, payload?, headers = {}) => {
      const [method, path] = route.split(' ')
      const isFile = Buffer.isBuffer(payload)
      const reply = await fetch(`${[first, second][turn++ % 2]}/api${path}`, {
        method,
        body: isFile ? payload : JSON.stringify(payload),
        headers: {
          'accept-language': 'en',
          'content-type': `application/${isFile ? 'octet-stream' : 'json'}`,
          ...(token && { authorization: `Bearer ${token}` }),
          ...headers,
        },
      })
      const isJson = reply.headers.get('content-type')?.includes('json')
      const body = await (isJson ? reply.json() : reply.text())
      return { status: reply.status, body, headers: reply.headers }
    }

  return {
    env,
    folder,
    postgres,
    processes,
    inbox: smtp.inbox,
    addresses: { api: first, metrics },
    caller,
    moveTo,
    now: () => Date.now() + shift,
    run: (args: string[], changes = {}) =>
      runCommand(args, { ...env, ...changes }),
    stop,
  }
}
