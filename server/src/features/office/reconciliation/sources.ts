import { missingFills, oldShortages } from '../broker/broker-findings.ts'
import {
  custodyDifferences,
  missingCustodyStatement,
} from '../broker/custody-findings.ts'
import { waitingTickets } from '../broker/lost-tickets.ts'
import { overdueCardMoney } from './acquirer.ts'
import { entriesWithoutLines } from './balance.ts'
import { balanceGaps, missingStatement } from './coverage.ts'
import { unknownDebits } from './debits.ts'
import { overdueMovements } from './expected.ts'
import type { Source } from './finding.ts'
import { restoreHold } from './hold.ts'
import { paymentsNotDebited } from './payments.ts'

/** Everything that the books are compared with. */
export const SOURCES: Source[] = [
  restoreHold,
  missingStatement,
  balanceGaps,
  unknownDebits,
  paymentsNotDebited,
  overdueCardMoney,
  entriesWithoutLines,
  waitingTickets,
  missingFills,
  oldShortages,
  custodyDifferences,
  missingCustodyStatement,
  overdueMovements,
]
