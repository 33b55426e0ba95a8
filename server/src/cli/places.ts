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

/** Beside the bundle in the package, and in the app's folder in a clone. */
const WEB_FOLDERS = ['../web', '../../../app/dist']

/** The exported web app, if it has been built. */
export function webFolder(): string | null {
  const folders = WEB_FOLDERS.map(path => resolve(import.meta.dirname, path))
  return folders.find(path => existsSync(resolve(path, 'index.html'))) ?? null
}
