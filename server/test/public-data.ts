import { resolve } from 'node:path'

/** Real prices and bank files. They are not in the repository, and their tests skip without them. */
export const publicData = (path = ''): string =>
  resolve(import.meta.dirname, '../../../shared/data', path)
