import { ASSET_CLASSES } from '@autoinvest/core/portfolio/fund'
import * as z from 'zod'

import { day, fractionBetween, instant } from './common.ts'
import { KYC_STATUSES } from './profile.ts'
import { says } from './text.ts'

export const sandboxState = z.object({
  now: instant,
  market: z.enum(['simulated', 'flat', 'history']),
})
export type SandboxState = z.infer<typeof sandboxState>

export const newSandboxClient = z.object({
  riskScore: z.int().min(1).max(5).default(3),
  kycStatus: z.enum(KYC_STATUSES).default('approved'),
  birthDate: day
    .refine(
      born => born >= '1954' && born < '2027',
      says({
        cs: 'Zadejte datum z let 1954 až 2026.',
        en: 'Give a date from 1954 to 2026.',
      })
    )
    .default('1990-01-01'),
  /** An approved client has made her declaration. */
  declared: z.boolean().default(true),
})

export const sandboxClient = z.object({
  id: z.string(),
  email: z.string(),
  password: z.string(),
})

export const marketMove = z.object({
  assetClass: z.enum(ASSET_CLASSES),
  factor: z.coerce.number().min(0.001).max(1000),
})

export const interestChange = z.object({
  /** Yearly, as a fraction. */
  rate: z
    .union([z.string(), z.number()])
    .transform(String)
    .pipe(fractionBetween(0, 20)),
})

const MAX_DAYS = 25 * 366

export const timeSkip = z
  .object({
    days: z.int().min(0).max(MAX_DAYS).optional(),
    minutes: z
      .int()
      .min(0)
      .max(MAX_DAYS * 24 * 60)
      .optional(),
  })
  .refine(
    ({ days, minutes }) => days !== undefined || minutes !== undefined,
    says({ cs: 'Zadejte days nebo minutes.', en: 'Give days or minutes.' })
  )
export type TimeSkip = z.input<typeof timeSkip>
