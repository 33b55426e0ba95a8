import * as z from 'zod'

import {
  id,
  instant,
  money,
  page,
  positiveAmount,
  unlessEmpty,
} from './common.ts'
import { accountForm } from './identity.ts'
import { staffReason } from './staff.ts'
import { says } from './text.ts'

export const BLOCKS = ['withdrawals', 'deposits', 'all'] as const
export const CAUSES = ['suspicion', 'distraint', 'death'] as const

/** Whom the money of a restricted client may be paid to. A suspicion names nobody. */
export const RECIPIENTS = { distraint: 'bailiff', death: 'heir' } as const

export const newRestriction = z
  .object({
    blocks: z.enum(BLOCKS),
    cause: z.enum(CAUSES).default('suspicion'),
    /** What must stay in her goals. She may withdraw the rest. */
    amountCzk: unlessEmpty(positiveAmount.nullable()),
    /** For staff alone. */
    note: staffReason,
  })
  .refine(({ blocks, amountCzk }) => !amountCzk || blocks === 'withdrawals', {
    path: ['amountCzk'],
    error: says({
      cs: 'Částku lze zadat jen u omezení výběrů.',
      en: 'Only a restriction of withdrawals can cover an amount.',
    }),
  })

export const restrictionLifting = z.object({ reason: staffReason })

const forcedPayout = z.object({
  /** Its withdrawal's. */
  id: z.string(),
  name: z.string(),
  iban: z.string(),
  amountCzk: money,
  status: z.enum([
    'requested',
    'approved',
    'paid',
    'returned',
    'rejected',
    'cancelled',
  ]),
  note: z.string(),
})
export type ForcedPayout = z.infer<typeof forcedPayout>

export const restriction = z.object({
  id: z.string(),
  blocks: z.enum(BLOCKS),
  cause: z.enum(CAUSES),
  amountCzk: money.nullable(),
  /** The amount, less what has been ordered paid under it. */
  remainingCzk: money.nullable(),
  note: z.string(),
  createdAt: instant,
  liftedAt: instant.nullable(),
  liftReason: z.string().nullable(),
  /** Downloaded payment files that still pay her. Only the bank can stop those. */
  filesAtBank: z.array(z.int()),
  payouts: z.array(forcedPayout),
})
export type Restriction = z.infer<typeof restriction>

export const restrictions = page(restriction)

const NO_PAYEE = says({
  cs: 'Zadejte jméno příjemce, nejvýše 70 znaků.',
  en: "Enter the payee's name, in at most 70 characters.",
})

export const newForcedPayout = z
  .object({
    goalId: id,
    amountCzk: unlessEmpty(positiveAmount.nullable()),
    all: z.boolean().default(false),
    name: z.string(NO_PAYEE).trim().min(1, NO_PAYEE).max(70, NO_PAYEE),
    iban: accountForm.shape.iban,
    variableSymbol: unlessEmpty(
      z
        .string()
        .overwrite(text => text.replace(/\s/g, ''))
        .regex(
          /^\d{1,10}$/,
          says({
            cs: 'Variabilní symbol má nejvýše 10 číslic.',
            en: 'A variable symbol has at most 10 digits.',
          })
        )
    ),
    /** The order or the decision behind it, for staff alone. */
    note: staffReason,
  })
  .refine(({ amountCzk, all }) => all !== (amountCzk != null), {
    path: ['amountCzk'],
    error: says({
      cs: 'Zadejte částku, nebo zvolte výplatu všeho.',
      en: 'Enter an amount, or choose to pay out all.',
    }),
  })
export type NewForcedPayout = z.output<typeof newForcedPayout>

export const forcedPayoutMade = z.object({ id: z.string() })
