/** What the outlook takes for granted. All are yearly fractions. */
export interface Assumptions {
  /** The mean growth of shares, after the funds' own costs. */
  sharesReturn: number
  sharesVolatility: number
  /** The same for bonds and the money market together. */
  restReturn: number
  restVolatility: number
  correlation: number
  /** The growth that the market brake gives up. */
  brakeCost: number
  /** What a very bad year takes from shares, and from the rest. */
  sharesBadYear: number
  restBadYear: number
  /** What crowns earn in the long run. Today's rate limits it. */
  crownsReturn: number
  inflation: number
}

export const DEFAULT_ASSUMPTIONS: Assumptions = {
  sharesReturn: 0.065,
  sharesVolatility: 0.16,
  restReturn: 0.015,
  restVolatility: 0.06,
  correlation: 0.2,
  brakeCost: 0.005,
  sharesBadYear: 0.48,
  restBadYear: 0.12,
  crownsReturn: 0.02,
  inflation: 0.02,
}
