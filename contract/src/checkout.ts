/** The signed messages between the server and an operator's checkout. */
import * as z from 'zod'

import { amount, id, instant, money } from './common.ts'
import { CHECKOUT_METHODS } from './payments.ts'
import { LOCALES, says } from './text.ts'

/** The body of every call in either direction: one JSON Web Token. */
export const envelope = z.object({ message: z.string().max(4000) })

const request = {
  method: z.enum(CHECKOUT_METHODS),
  amountCzk: money,
  callbackUrl: z.string(),
}
const visit = {
  ...request,
  expiresAt: instant,
  returnUrl: z.string(),
  locale: z.enum(LOCALES),
}

/** What the saver's browser carries to the checkout's page. */
export const checkoutVisit = z.discriminatedUnion('action', [
  z.object({ action: z.literal('pay'), paymentId: id, ...visit }),
  z.object({ action: z.literal('save_card'), planId: id, ...visit }),
])
export type CheckoutVisit = z.infer<typeof checkoutVisit>

/** What the server posts to the checkout. */
export const checkoutRequest = z.discriminatedUnion('action', [
  z.object({
    action: z.literal('charge'),
    paymentId: id,
    planId: id,
    expiresAt: instant,
    ...request,
  }),
  z.object({
    action: z.literal('refund'),
    paymentId: id,
    providerRef: z.string().nullable(),
    ...request,
  }),
])
export type CheckoutRequest = z.infer<typeof checkoutRequest>

const providerRef = z
  .string()
  .regex(/^[\x20-\x7e]{1,100}$/)
  .refine(
    text => !/^(\d[ -]?){13,19}$/.test(text.trim()),
    says({
      cs: 'providerRef vypadá jako číslo karty. Přidejte před něj písmeno.',
      en: 'providerRef looks like a card number. Put a letter before it.',
    })
  )

const OUTCOMES = [
  'paid',
  'failed',
  'pending',
  'refunded',
  'charged_back',
] as const
export type Outcome = (typeof OUTCOMES)[number]

/** What the checkout posts to the server. Other claims are dropped unread. */
export const checkoutCallback = z.discriminatedUnion('outcome', [
  z.object({
    outcome: z.enum(OUTCOMES),
    paymentId: id,
    amountCzk: amount,
    providerRef: providerRef.nullish(),
  }),
  z.object({ outcome: z.literal('card_saved'), planId: id }),
])
export type CheckoutCallback = z.input<typeof checkoutCallback>

export const callbackReply = z.object({ status: z.string() })

export const playedOutcome = z.object({ outcome: z.enum(OUTCOMES) })

/** How the sandbox's checkout answers what the server asks of it. */
export const checkoutHabits = z.object({
  charges: z.enum(['paid', 'failed', 'pending']).default('paid'),
  refunds: z.enum(['refunded', 'pending']).default('refunded'),
})
export type CheckoutHabits = z.output<typeof checkoutHabits>
