import { existsSync, globSync, realpathSync } from 'node:fs'
import { delimiter, dirname, join, resolve } from 'node:path'

export const POSTGRES_PREFIX = resolve(
  import.meta.dirname,
  '../.tools/postgres'
)

export function findProgram(
  name: string,
  alsoIn: string[] = []
): string | undefined {
  return [...(process.env.PATH ?? '').split(delimiter), ...alsoIn]
    .map(folder => join(folder, name))
    .find(existsSync)
}

/** The folder with PostgreSQL's server programs, which Debian keeps off the PATH. */
export function postgresFolder(): string | undefined {
  const initdb = findProgram('initdb', [
    ...globSync('/usr/lib/postgresql/*/bin'),
    join(POSTGRES_PREFIX, 'bin'),
  ])
  return initdb && dirname(realpathSync(initdb))
}

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome']

export function findChromium(): string | undefined {
  return (
    process.env.CHROMIUM_PATH ??
    CHROMIUM_NAMES.map(name => findProgram(name)).find(Boolean)
  )
}
