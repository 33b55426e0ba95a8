import { createHmac, hash, randomBytes } from 'node:crypto'

import type { Context } from '../../../context.ts'

export const newToken = (): string => randomBytes(32).toString('base64url')

/** What the database keeps in place of a random token. */
export const hashOf = (token: string): string => hash('sha256', token)

/** For what is short enough to guess from a plain hash. */
export const signatureOf = (ctx: Context, text: string): string =>
  createHmac('sha256', ctx.config.keys.token).update(text).digest('base64url')
