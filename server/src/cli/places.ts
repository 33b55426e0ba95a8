import { existsSync } from 'node:fs'
import { resolve } from 'node:path'

/** A path as typed, relative to where the command was called from. */
export const typedPath = (path: string): string =>
  resolve(process.env.CALLER_DIR ?? '.', path)

/** Where the sandbox's embedded database lives. */
export const dataFolder = (): string =>
  process.env.DATA_DIR
    ? typedPath(process.env.DATA_DIR)
    : resolve('.data/sandbox')

/** The exported web app, if it has been built. */
export function webFolder(): string | null {
  const folder = resolve(import.meta.dirname, '../../../app/dist')
  return existsSync(resolve(folder, 'index.html')) ? folder : null
}
