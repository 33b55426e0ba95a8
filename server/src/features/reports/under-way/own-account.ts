import type { UnderWayItem } from '@autoinvest/contract/under-way'
import type { Day } from '@autoinvest/core/calendar/days'
import { pragueDay } from '@autoinvest/core/calendar/prague'
import { sql } from 'kysely'

import { remindUpTo } from '../../people/details/document.ts'
import { liveAgreements } from '../../people/documents/shelf.ts'
import { hasRestriction } from '../../people/restrictions/in-force.ts'
import type { Source } from './source.ts'

interface Standing {
  accepted: string[]
  expiresOn: Day | null
  emailChangesAt: Date | null
  hasNewDetails: boolean
  hasReply: boolean
  isClosing: boolean
  isRestricted: boolean
  mustDeclare: boolean
}

type Matter = Extract<UnderWayItem, { day: unknown }>

const matter = (
  kind: Matter['kind'],
  needsAction: boolean,
  day: Day | null = null
): Matter => ({ kind, id: kind, goal: null, needsAction, day })

export const accountMatters: Source = async (ctx, { userId }) => {
  const hers = sql`user_id = ${userId}`
  const { rows } = await sql<Standing>`select
    array(select document_id::text from acceptances where ${hers}) as accepted,
    (select expires_on from kyc_profiles where ${hers}) as expires_on,
    (select effective_at from email_changes where ${hers}) as email_changes_at,
    exists (select from detail_changes where ${hers} and status = 'pending_review') as has_new_details,
    exists (select from messages where ${hers} and staff_id is not null and done_at is null) as has_reply,
    ${hasRestriction(userId)} as is_restricted,
    exists (select from users where id = ${userId} and kyc_status = 'approved')
      and not exists (select from declarations where ${hers}) as must_declare,
    exists (select from closures where ${hers}) as is_closing`.execute(ctx.db)
  const { accepted, expiresOn, emailChangesAt, ...flags } = rows[0]!
  const { hasNewDetails, hasReply, isClosing, isRestricted, mustDeclare } =
    flags
  const hasUnread = (await liveAgreements(ctx)).some(
    ({ id }) => !accepted.includes(id)
  )
  const expires = expiresOn !== null && expiresOn <= remindUpTo(ctx)
  return [
    emailChangesAt && matter('email_change', true, pragueDay(emailChangesAt)),
    isRestricted && matter('restriction', true),
    hasReply && matter('reply', true),
    isClosing && matter('closure', false),
    hasUnread && !isClosing && matter('documents', true),
    hasNewDetails
      ? matter('detail_change', false)
      : expires && matter('document_expiry', true, expiresOn),
    mustDeclare && !isClosing && matter('declaration', false),
  ].filter(item => !!item)
}
