import type { Page } from '@autoinvest/contract/common'

import type { Context } from '../../../context.ts'
import type { Caller } from '../../../http/api.ts'
import { wholeArchive } from '../../reports/my-data/archive.ts'
import { listAudit } from '../audit/search.ts'
import { listRestrictions } from '../restrictions/service.ts'
import { listAlerts } from '../screening/queue.ts'

const limit = 200

async function allOf<Item>(
  read: (cursor?: string) => Promise<Page<Item>>
): Promise<Item[]> {
  const items = []
  for (let cursor; ;) {
    const page: Page<Item> = await read(cursor)
    items.push(...page.items)
    if (!page.nextCursor) return items
    cursor = page.nextCursor
  }
}

/** Her own export, and beside it what only staff may read. */
export async function dossierOf(ctx: Context, client: Caller): Promise<Buffer> {
  const clientId = client.userId
  const trail = await allOf(cursor =>
    listAudit(ctx, { clientId, cursor, limit })
  )
  const notes = {
    restrictions: await listRestrictions(ctx, clientId),
    alerts: await allOf(cursor => listAlerts(ctx, { clientId, cursor, limit })),
    // An entry may have touched others, who are no part of her file.
    auditTrail: trail.map(({ clients, ...entry }) => entry),
  }
  return wholeArchive(ctx, client, {
    'staff-only.json': Buffer.from(JSON.stringify(notes, null, 2)),
  })
}
