import { crowns } from '@autoinvest/core/money/amounts'
import * as z from 'zod'

import { amount, id, instant, money, pageQuery } from './common.ts'
import { staffReason } from './staff.ts'
import { says } from './text.ts'

export const COMPLIANCE_ALERT_KINDS = [
  'foreign_money',
  'in_and_out',
  'new_account',
  'no_declaration',
  'shared_identity',
] as const
export type ComplianceAlertKind = (typeof COMPLIANCE_ALERT_KINDS)[number]

export const IDENTITY_PARTS = ['birth_number', 'document', 'account'] as const

export const evidence = z.object({
  /** Accounts that are not hers, as their statements named them. */
  senders: z.array(z.string()).optional(),
  sharedWith: z
    .array(z.object({ clientId: z.string(), part: z.enum(IDENTITY_PARTS) }))
    .optional(),
})
export type Evidence = z.infer<typeof evidence>

export const complianceAlert = evidence.extend({
  id: z.string(),
  kind: z.enum(COMPLIANCE_ALERT_KINDS),
  clientId: z.string(),
  clientName: z.string(),
  amountCzk: money.nullable(),
  /** Names the latest fact that it covers. */
  mark: z.string(),
  raisedAt: instant,
  closedAt: instant.nullable(),
  /** Null if her own declaration closed it. */
  closeReason: z.string().nullable(),
})
export type ComplianceAlert = z.infer<typeof complianceAlert>

/** With a client, her closed alerts come too. */
export const complianceAlertsQuery = pageQuery.extend({
  clientId: id.optional(),
})

export const alertClosing = z.object({
  reason: staffReason,
  /** The `mark` that was looked at, so that newer facts are not closed unseen. */
  mark: z.string().max(100).optional(),
})

const NOT_DAYS = says({
  cs: 'Zadejte počet dní od 1 do 365.',
  en: 'Enter a number of days from 1 to 365.',
})
const days = z
  .union([z.string(), z.number()], NOT_DAYS)
  .transform(Number)
  .pipe(z.int(NOT_DAYS).min(1, NOT_DAYS).max(365, NOT_DAYS))

export const thresholdsForm = z.object({
  largeSumCzk: amount.refine(
    value => value >= crowns(1000),
    says({ cs: 'Zadejte aspoň 1 000 Kč.', en: 'Enter at least 1,000 Kč.' })
  ),
  /** The span over which payments add up to a large sum. */
  withinDays: days,
  newAccountDays: days,
})

export const thresholds = z.object({
  largeSumCzk: money,
  withinDays: z.int(),
  newAccountDays: z.int(),
})
export type Thresholds = z.infer<typeof thresholds>
