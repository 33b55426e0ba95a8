import { AUDIT_ACTIONS } from '@autoinvest/contract/audit-words'
import type { Page } from '@autoinvest/contract/common'
import type { AuditEntry, auditQuery } from '@autoinvest/contract/staff'
import { type Money, moneyText } from '@autoinvest/core/money/amounts'
import { plain } from '@autoinvest/core/text/plain'
import { type RawBuilder, sql } from 'kysely'
import type * as z from 'zod'

import type { Context } from '../../../context.ts'
import { readSerialCursor, toPage } from '../../../http/paging.ts'
import { matchingIds } from '../clients/client-files.ts'
import { readTouched } from './touched-clients.ts'

interface About {
  name: string
  amount: Money | null
  currency: string | null
}

const SUBJECT_ID = sql`case when subject ~ '^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$'
  then subject::uuid end`

const ABOUT = sql<About>`lateral (
  select concat_ws(', ', k.full_name, u.email) as name,
      null::bigint as amount, null::text as currency
    from users u left join kyc_profiles k on k.user_id = u.id
    where u.id = ${SUBJECT_ID}
  union all select concat_ws(', ', k.full_name, u.email), m.amount, 'CZK'
    from movements m join users u on u.id = m.user_id
    left join kyc_profiles k on k.user_id = u.id
    where m.id = ${SUBJECT_ID}
  union all select other_name, amount, currency
    from transfers t where t.id = ${SUBJECT_ID}
  union all select '#' || number, null, null
    from payment_files p where p.id = ${SUBJECT_ID}
  union all select concat_ws(' / ', title->>'cs', title->>'en'), null, null
    from proposals r where r.id = ${SUBJECT_ID}
  union all select ticker || ' · ' || isin, null, null
    from funds where isin = subject
  limit 1)`.as('about')

const touches = (clients: RawBuilder<unknown>): RawBuilder<boolean> =>
  sql`audit_trail.id in (select entry_id from audit_links where user_id in ${clients})`

/** Finds who and what is meant first, so that each entry costs only a few comparisons. */
function mentions(typed: string): RawBuilder<boolean> {
  const within = (text: RawBuilder<unknown>): RawBuilder<boolean> =>
    sql`strpos(plain_name(${text}), plain_name(${typed})) > 0`
  const actions = Object.entries(AUDIT_ACTIONS)
    .filter(([action, { cs, en }]) =>
      plain(`${action} ${cs} ${en}`).includes(plain(typed))
    )
    .map(([action]) => action)
  return sql`(action = any(${actions}::text[])
    or strpos(lower(subject), ${typed.toLowerCase()}) > 0
    or staff_id in (select id from staff where ${within(sql`email`)})
    or ${touches(matchingIds(typed, null))}
    or subject in (
      select subject from audit_trail where action ^@ 'transfer.'
        and (select ${within(sql`other_name`)} from transfers where id = ${SUBJECT_ID})
      union all select id::text from payment_files where '#' || number = ${typed}
      union all select isin from funds where ${within(sql`ticker`)}))`
}

export async function listAudit(
  { db }: Context,
  { cursor, limit, q, clientId }: z.infer<typeof auditQuery>
): Promise<Page<AuditEntry>> {
  const before = readSerialCursor(cursor)
  const client = clientId ? sql`(${clientId}::uuid)` : null
  const rows = await db
    .selectFrom('auditTrail')
    .leftJoin('staff', 'staff.id', 'staffId')
    .leftJoin(ABOUT, join => join.onTrue())
    .select(['auditTrail.id', 'at', 'action', 'subject', 'detail'])
    .select(['about.name', 'about.amount', 'about.currency'])
    .select('email as staffEmail')
    .$if(before !== undefined, query =>
      query.where('auditTrail.id', '<', before!)
    )
    .$if(!!q, query => query.where(mentions(q!)))
    .$if(!!client, query => query.where(touches(client!)))
    .orderBy('auditTrail.id', 'desc')
    .limit(limit + 1)
    .execute()
  const clientsOf = await readTouched(
    db,
    rows.map(row => row.id),
    client ?? (q ? matchingIds(q, null) : null)
  )
  return toPage(
    rows,
    limit,
    row => [String(row.id)],
    ({ name, amount, currency, ...row }) => ({
      ...row,
      ...clientsOf(row.id),
      id: String(row.id),
      at: row.at.toISOString(),
      about:
        name === null
          ? null
          : {
              name,
              currency,
              amount: amount === null ? null : moneyText(amount),
            },
    })
  )
}
