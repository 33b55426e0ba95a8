import { missingFills, oldShortages } from '../broker/broker-findings.ts'
import {
  custodyDifferences,
  missingCustodyStatement,
} from '../broker/custody-findings.ts'
import { overdueMovements } from './expected.ts'
import type { Source } from './finding.ts'

/** Everything that the books are compared with. */
export const SOURCES: Source[] = [
  missingFills,
  oldShortages,
  custodyDifferences,
  missingCustodyStatement,
  overdueMovements,
]
