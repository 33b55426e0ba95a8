import type { ImportCounts } from '@autoinvest/contract/imports'
import type { Text } from '@autoinvest/contract/text'
import type { Money } from '@autoinvest/core/money/amounts'

/** What storing one kind of file did. A count that is left out is 0. */
export interface Outcome extends Partial<Omit<ImportCounts, 'read'>> {
  credited?: Money
  /** The transfers that were new, for the audit trail. */
  transferIds?: string[]
  namesNoAccount?: boolean
  hasBalances?: boolean
  warnings?: Text[]
}
