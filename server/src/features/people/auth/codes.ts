import { randomInt } from 'node:crypto'

import { minutesAfter } from '@autoinvest/core/calendar/prague'

import type { Context } from '../../../context.ts'
import { Problem } from '../../../problem.ts'
import { signatureOf } from './secrets.ts'

const CODE_MINUTES = 10
export const CODE_TRIES = 5

export const signCode = (ctx: Context, id: string, code: string): string =>
  signatureOf(ctx, `code:${id}:${code}`)

/** Six digits to be mailed, and what the row with this id keeps of them. */
export function newCode(
  ctx: Context,
  id: string
): { code: string; codeSignature: string; tries: number; expiresAt: Date } {
  const code = String(randomInt(100_000, 1_000_000))
  return {
    code,
    codeSignature: signCode(ctx, id, code),
    tries: 0,
    expiresAt: minutesAfter(ctx.clock.now(), CODE_MINUTES),
  }
}

export const wrongCode = (): Problem =>
  new Problem(
    400,
    'invalid_code',
    {
      cs: 'Kód nesouhlasí, nebo už neplatí. Zkontrolujte ho, nebo si nechte poslat nový.',
      en: 'The code is wrong or no longer valid. Check it, or ask for a new one.',
    },
    { field: 'code' }
  )
