/** Notices that also stand on Home, with one action, until they are dismissed or no longer hold. */
export const ALERT_KINDS = [
  'goal_reached',
  'goal_behind',
  'goal_date',
  'unplanned_money',
  'market_fall',
  'sales_over_limit',
  'tax_year',
] as const
export type AlertKind = (typeof ALERT_KINDS)[number]

export const isAlert = (kind: string): kind is AlertKind =>
  ALERT_KINDS.some(alert => alert === kind)
