import { type ChildProcessWithoutNullStreams, spawn } from 'node:child_process'
import { once } from 'node:events'
import { text } from 'node:stream/consumers'
import { pipeline } from 'node:stream/promises'

interface Running {
  child: ChildProcessWithoutNullStreams
  /** Null if it succeeded. */
  failure: Promise<Error | null>
}

/** Runs one of PostgreSQL's own programs, with the password kept off its command line. */
function start(program: string, args: string[], databaseUrl?: string): Running {
  const env = { ...process.env }
  const target: string[] = []
  if (databaseUrl) {
    const url = new URL(databaseUrl)
    if (url.password) env.PGPASSWORD = decodeURIComponent(url.password)
    url.password = ''
    target.push('--no-password', `--dbname=${url}`)
  }
  const child = spawn(program, [...target, ...args], { env })
  const failure = Promise.all([text(child.stderr), once(child, 'close')]).then(
    ([said, [code]]) => (code === 0 ? null : new Error(said.trim())),
    cause =>
      new Error(`${program} is needed: install PostgreSQL's client programs.`, {
        cause,
      })
  )
  return { child, failure }
}

async function succeed({ failure }: Running): Promise<void> {
  const error = await failure
  if (error) throw error
}

/** A consistent copy of a live database. The job queue rebuilds itself. */
export function dumpPostgres(databaseUrl: string, file: string): Promise<void> {
  const args = [
    '--format=custom',
    '--compress=1',
    '--exclude-schema=pgboss',
    `--file=${file}`,
  ]
  return succeed(start('pg_dump', args, databaseUrl))
}

/** Loads a dump and runs `lastly` in one transaction: both happen, or neither. */
export async function loadPostgres(
  databaseUrl: string,
  file: string,
  lastly: string
): Promise<void> {
  const writer = start(
    'psql',
    ['--no-psqlrc', '--quiet', '--set=ON_ERROR_STOP=1'],
    databaseUrl
  )
  writer.child.stdout.resume()
  const reader = start('pg_restore', [
    '--no-owner',
    '--no-privileges',
    '--file=-',
    file,
  ])
  async function* script(): AsyncGenerator<string | Buffer> {
    yield 'begin;\n'
    yield* reader.child.stdout
    // Without its commit, what was loaded of a damaged file is rolled back.
    if (!(await reader.failure))
      yield `set search_path = public;\n${lastly};\ncommit;\n`
  }
  // A broken pipe means that psql has stopped, and it says why.
  const broken = await pipeline(script, writer.child.stdin).then(
    () => false,
    () => reader.child.kill()
  )
  for (const program of broken ? [writer, reader] : [reader, writer])
    await succeed(program)
}
