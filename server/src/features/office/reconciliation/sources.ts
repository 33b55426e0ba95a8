import { overdueMovements } from './expected.ts'
import type { Source } from './finding.ts'

/** Everything that the books are compared with. */
export const SOURCES: Source[] = [overdueMovements]
