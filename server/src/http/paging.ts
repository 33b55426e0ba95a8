import type { Page } from '@autoinvest/contract/common'
import type * as z from 'zod'

import { Problem } from '../problem.ts'

/** Cuts `limit + 1` rows to a page whose cursor is the key of its last row. */
export function toPage<Row, Item>(
  rows: Row[],
  limit: number,
  keyOf: (row: Row) => string[],
  present: (row: Row) => Item
): Page<Item> {
  const last = rows.length > limit ? rows[limit - 1] : undefined
  return {
    items: rows.slice(0, limit).map(present),
    nextCursor: last ? keyOf(last).join('_') : null,
  }
}

/** The key inside a cursor, checked against a tuple of its parts. */
export function readCursor<Key>(
  cursor: string | undefined,
  shape: z.ZodType<Key>
): Key | null {
  if (!cursor) return null
  const { data } = shape.safeParse(cursor.split('_'))
  if (data) return data
  const text = {
    cs: 'cursor: neplatná hodnota.',
    en: 'cursor: not a value that we gave out.',
  }
  throw new Problem(400, 'invalid_request', text, { field: 'cursor' })
}
