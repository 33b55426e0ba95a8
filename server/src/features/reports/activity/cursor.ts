import { MAX_CURSOR_LENGTH } from '@autoinvest/contract/activity'
import { day, id } from '@autoinvest/contract/common'
import type { Day } from '@autoinvest/core/calendar/days'
import { MAX } from 'uuid'
import * as z from 'zod'

import { readCursor } from '../../../http/paging.ts'

/** Rows that wait to be booked sort under this date, and so stand on top. */
export const TOP: Day = '2199-12-31'

/**
 * The last row given out. A row that was waiting may be booked below it
 * meanwhile, so the cursor also remembers those, by the tails of their ids.
 */
export interface Cursor {
  place: Day
  id: string
  /** None of the remembered rows can be booked before this day. */
  since: Day
  seen: string[]
}

export const TAIL = 12
const MOST_SEEN = Math.floor((MAX_CURSOR_LENGTH - 100) / (TAIL + 1))

export const START: Cursor = {
  place: TOP,
  id: MAX,
  since: TOP,
  seen: [],
}

const parts = z.tuple([day, id, day], z.string().regex(/^[\da-f]{12}$/))

export function cursorFrom(text: string | undefined): Cursor {
  const key = readCursor(text, parts)
  if (!key) return START
  const [place, lastId, since, ...seen] = key
  return { place, id: lastId, since, seen }
}

export const cursorText = ({
  place,
  id: lastId,
  since,
  seen,
}: Cursor): string => [place, lastId, since, ...seen].join('_')

/** Where the page after these rows starts. */
export function cursorAfter(
  before: Cursor,
  rows: readonly { id: string; place: Day; date: Day }[]
): Cursor {
  const { place, id: lastId } = rows.at(-1)!
  const waiting = rows.filter(row => row.place === TOP)
  const since = [before.since, ...waiting.map(row => row.date)].sort()[0]!
  const seen = [...before.seen, ...waiting.map(row => row.id.slice(-TAIL))]
  return place < since
    ? { ...START, place, id: lastId }
    : { place, id: lastId, since, seen: seen.slice(-MOST_SEEN) }
}
