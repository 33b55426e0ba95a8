import type { Day } from '@autoinvest/core/calendar/days'
import type { Price, Share } from '@autoinvest/core/money/amounts'
import type { Split } from '@autoinvest/core/portfolio/splits'
import type { Currency, Family, Fund } from '@autoinvest/core/portfolio/fund'
import type { DatedRate } from '@autoinvest/core/portfolio/interest'
import type { Generated } from 'kysely'

import type { Json } from './columns.ts'

export interface MarketTables {
  funds: Fund & { id: Generated<string> }
  models: {
    id: string
    family: Family
    riskLevel: number
    version: number
    validFrom: Day
    /** In fund order; each weight is a decimal fraction. */
    weights: Json<{ isin: string; weight: string }[]>
  }
  /** An imported model that waits for staff's dry run. */
  modelDrafts: Pick<
    MarketTables['models'],
    'family' | 'riskLevel' | 'weights'
  > & { importedAt: Date }
  /** A fund's cost up to the day before `endedOn`. Today's is in `funds`. */
  formerCosts: { isin: string; endedOn: Day; ter: Share }
  prices: {
    isin: string
    date: Day
    close: Price
    currency: Currency
    /** A suspect close, unused until staff decide on it. */
    quarantined: Generated<boolean>
    /** What its file said, if staff have since corrected it. */
    correctedFrom: Price | null
  }
  fxRates: { base: string; quote: string; date: Day; rate: Price } & Pick<
    MarketTables['prices'],
    'quarantined' | 'correctedFrom'
  >
  /** `date` is the first close at the new scale; the daily run sets `appliedOn`. */
  splits: Split & { date: Day; appliedOn: Day | null }
  /** The fund's first close from that day on waits for staff, however little it moves. */
  expectedSplits: { isin: string; date: Day }
  interestRates: DatedRate
  feeRates: { validFrom: Day; rate: Share }
}
