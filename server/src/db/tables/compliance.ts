import type {
  ComplianceAlertKind,
  Evidence,
} from '@autoinvest/contract/compliance-alerts'
import type { DeclarationForm } from '@autoinvest/contract/declarations'
import type { Restriction } from '@autoinvest/contract/restrictions'
import type { Money } from '@autoinvest/core/money/amounts'

import type { Json } from './columns.ts'

export interface ComplianceTables {
  restrictions: Pick<Restriction, 'blocks' | 'cause'> & {
    id: string
    userId: string
    amount: Money | null
    note: string
    createdAt: Date
    liftedAt: Date | null
    liftReason: string | null
  }
  /** Shares its id with its withdrawal, which has the payee's account. */
  forcedPayouts: {
    id: string
    userId: string
    restrictionId: string
    name: string
    variableSymbol: string | null
    note: string
  }
  declarations: DeclarationForm & { userId: string; declaredAt: Date }
  /** A client has one open alert of a kind, which takes in newer facts. */
  complianceAlerts: {
    id: string
    userId: string
    kind: ComplianceAlertKind
    /** Names the latest fact that it covers, so that a closed one is not raised again. */
    mark: string
    amount: Money | null
    evidence: Json<Evidence>
    raisedAt: Date
    closedAt: Date | null
    closeReason: string | null
  }
}
