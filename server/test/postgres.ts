import { execFile } from 'node:child_process'
import { once } from 'node:events'
import { chown, mkdtemp, rm } from 'node:fs/promises'
import { type AddressInfo, createServer } from 'node:net'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { promisify } from 'node:util'

import { postgresFolder } from '../../scripts/programs.ts'

export interface Postgres {
  url: string
  /** Makes another empty database and gives its address. */
  createDatabase: (name: string) => Promise<string>
  /** Stops it as a crash would, and starts it again. */
  crash: () => Promise<void>
  stop: () => Promise<void>
}

const NOBODY = 65534

async function freePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1')
  await once(server, 'listening')
  const { port } = server.address() as AddressInfo
  await once(server.close(), 'close')
  return port
}

/** A throwaway PostgreSQL on loopback. `settings` are lines such as `fsync=on`. */
export async function startPostgres(
  settings: string[] = ['fsync=off']
): Promise<Postgres> {
  const programs = postgresFolder()
  if (!programs)
    throw new Error('PostgreSQL was not found; ./run test installs it.')
  const folder = await mkdtemp(join(tmpdir(), 'autoinvest-postgres-'))
  // PostgreSQL refuses to run as root.
  const user = process.getuid?.() === 0 ? { uid: NOBODY, gid: NOBODY } : {}
  if (user.uid) await chown(folder, NOBODY, NOBODY)
  const run = (program: string, ...args: string[]): Promise<unknown> =>
    promisify(execFile)(join(programs, program), args, { cwd: folder, ...user })
  const port = String(await freePort())
  const options = [
    `port=${port}`,
    'listen_addresses=127.0.0.1',
    `unix_socket_directories=${folder}`,
    ...settings,
  ]
  const start = (): Promise<unknown> =>
    run(
      'pg_ctl',
      'start',
      '-D',
      'data',
      '-l',
      'log',
      '-o',
      options.map(option => `-c ${option}`).join(' ')
    )
  const kill = (): Promise<unknown> =>
    run('pg_ctl', 'stop', '-D', 'data', '-m', 'immediate')

  await run(
    'initdb',
    '-D',
    'data',
    '-U',
    'postgres',
    '-A',
    'trust',
    '-E',
    'UTF8',
    '--no-locale',
    '--no-sync'
  )
  await start()
  const urlOf = (name: string): string =>
    `postgres://postgres@127.0.0.1:${port}/${name}`
  return {
    url: urlOf('postgres'),
    async createDatabase(name) {
      await run(
        'createdb',
        '-h',
        '127.0.0.1',
        '-p',
        port,
        '-U',
        'postgres',
        name
      )
      return urlOf(name)
    },
    async crash() {
      await kill()
      await start()
    },
    async stop() {
      await kill()
      await rm(folder, { recursive: true })
    },
  }
}
