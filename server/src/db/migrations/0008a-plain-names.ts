export const plainNames: string[] = [
  `alter table movements rename held to reserved`,
  `alter table prices rename held to quarantined`,
  `alter index prices_held rename to prices_quarantined`,
]
