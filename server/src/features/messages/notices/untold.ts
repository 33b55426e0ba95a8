import { sql } from 'kysely'

import { given } from '../../../db/bulk.ts'
import type { Db } from '../../../db/tables.ts'
import type { Notice } from './notify.ts'

type Occasion = Pick<Notice, 'userId' | 'kind' | 'key'>

/** Those of these occasions that have no notice yet, for when one takes work to make. */
export async function untold<One extends Occasion>(
  db: Db,
  occasions: One[]
): Promise<One[]> {
  if (occasions.length === 0) return []
  const asked = given<[number, Occasion]>(
    {
      place: ['int', ([place]) => place],
      client: ['uuid', ([, { userId }]) => userId],
      occasion: ['text', ([, { kind, key }]) => `${kind}:${key}`],
    },
    [...occasions.entries()]
  )
  const { rows } = await sql<{ place: number }>`
    select place from ${asked}
    where not exists (select from notices where user_id = client and key = occasion)`.execute(
    db
  )
  return rows.map(({ place }) => occasions[place]!)
}
