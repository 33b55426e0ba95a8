import type { Context } from '../../../context.ts'
import { Problem } from '../../../problem.ts'

export async function refuseIfClosing(
  { db }: Context,
  userId: string
): Promise<void> {
  const closure = await db
    .selectFrom('closures')
    .select('status')
    .where('userId', '=', userId)
    .executeTakeFirst()
  if (!closure) return
  throw new Problem(409, 'account_closing', {
    cs: 'Váš účet právě rušíme, a tak v něm nejde začít nic nového.',
    en: 'We are closing your account, so nothing new can be started in it.',
  })
}
