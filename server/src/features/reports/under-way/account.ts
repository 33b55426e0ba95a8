import type { Source } from './source.ts'

export const identityCheck: Source = async ({ db }, { userId }) => {
  const client = await db
    .selectFrom('users')
    .leftJoin('kycProfiles', 'kycProfiles.userId', 'users.id')
    .select(['kycStatus as status', 'rejection as reason'])
    .where('id', '=', userId)
    .executeTakeFirst()
  if (!client || client.status === 'approved') return []
  const { status, reason } = client
  const needsAction = status !== 'pending_review'
  return [
    {
      kind: 'identity',
      id: 'identity',
      goal: null,
      needsAction,
      status,
      reason,
    },
  ]
}

export const accountChange: Source = async ({ db }, { userId }) => {
  const waiting = await db
    .selectFrom('ibanChanges')
    .select('id')
    .where('userId', '=', userId)
    .where('status', '=', 'pending_review')
    .execute()
  return waiting.map(({ id }) => ({
    kind: 'account_change',
    id,
    goal: null,
    needsAction: false,
  }))
}
