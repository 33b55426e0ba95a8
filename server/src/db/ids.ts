import { randomFillSync } from 'node:crypto'

import { v7 } from 'uuid'

const BYTES = 16
const pool = new Uint8Array(BYTES * 256)
let used = pool.length
let msecs = 0
let seq = 0

/**
 * A time-ordered id for rows that are made by the hundred thousand. A plain
 * `v7()` spends most of its time asking the system for each id's random bytes.
 */
export function bulkId(): string {
  if (used === pool.length) {
    randomFillSync(pool)
    used = 0
  }
  const now = Date.now()
  seq = now > msecs ? 0 : seq + 1
  msecs = Math.max(msecs, now)
  return v7({ msecs, seq, random: pool.subarray(used, (used += BYTES)) })
}
