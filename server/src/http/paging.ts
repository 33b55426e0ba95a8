import { id, type Page } from '@autoinvest/contract/common'
import * as z from 'zod'

import { invalidField } from '../problem.ts'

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
  throw invalidField('cursor', text)
}

const ID = z.tuple([id])
const MONTH = z.tuple([z.string().regex(/^(19|20|21)\d\d-(0[1-9]|1[0-2])$/)])
const SERIAL = z.tuple([
  z
    .string()
    .regex(/^\d{1,18}$/)
    .transform(BigInt),
])

/** For a list in the order of its time-ordered ids. */
export const readIdCursor = (cursor: string | undefined): string | undefined =>
  readCursor(cursor, ID)?.[0]

/** For a list in the order of its months. */
export const readMonthCursor = (
  cursor: string | undefined
): string | undefined => readCursor(cursor, MONTH)?.[0]

/** For a list in the order of its serial numbers. */
export const readSerialCursor = (
  cursor: string | undefined
): bigint | undefined => readCursor(cursor, SERIAL)?.[0]

/** A short list that needs no second page. */
export const wholePage = <Item>(items: Item[]): Page<Item> => ({
  items,
  nextCursor: null,
})
