import type {
  TransactionStatus,
  TransactionType,
} from '@autoinvest/contract/activity'
import { STATUS_NAMES } from '@autoinvest/contract/activity-words'
import { plain } from '@autoinvest/core/text/plain'

/** For each status that a row can show, the stages that it may be stored under. */
type Stages = Partial<Record<TransactionStatus, string[]>>

const OF_TRADES: Stages = {
  pending: ['open'],
  queued: ['open'],
  sent: ['open'],
  filled: ['filled'],
}
const OF_OTHERS: Stages = { pending: ['trading'], done: ['done'] }

// `pending` reads "Under way", which is also the heading over all unfinished rows.
const STAGES: Partial<Record<TransactionType, Stages>> = {
  deposit: {
    pending: ['checkout', 'trading'],
    paid: ['trading', 'done'],
    failed: ['failed'],
    refunded: ['refunded'],
  },
  withdrawal: {
    pending: ['trading', 'ready'],
    requested: ['trading'],
    selling: ['trading', 'ready'],
    approved: ['ready'],
    paid: ['done'],
    returned: ['returned'],
    cancelled: ['cancelled'],
    rejected: ['rejected'],
  },
  buy: OF_TRADES,
  sell: OF_TRADES,
}

const SHORTEST_WORD = 4

/** The stages of the status that some of these words name, and the other words. */
export function stagesIn(
  words: readonly string[],
  type: TransactionType
): { stages: string[]; left: string[] } | null {
  for (const [status, stages] of Object.entries(STAGES[type] ?? OF_OTHERS)) {
    const { cs, en } = STATUS_NAMES[status as TransactionStatus]
    const name = plain(`${cs} ${en}`)
    if (words.some(word => word.length >= SHORTEST_WORD && name.includes(word)))
      return { stages, left: words.filter(word => !name.includes(word)) }
  }
  return null
}
