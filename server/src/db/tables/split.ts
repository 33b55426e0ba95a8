import type { Share } from '@autoinvest/core/money/amounts'

export interface SplitTables {
  /** A client's own symbol, which pays all her goals. */
  clientSymbols: { userId: string; variableSymbol: string }
  /** A goal keeps its row when it closes, in case it opens again. */
  splitShares: { goalId: string; userId: string; share: Share }
  /** A view of every symbol that takes money. A client's own has no goal. */
  symbols: {
    variableSymbol: string
    userId: string
    goalId: string | null
    isEmployers: boolean
  }
}
