import type {
  CheckoutRequest,
  CheckoutVisit,
} from '@autoinvest/contract/checkout'
import {
  APP_LINK,
  type CheckoutMethod,
  type ReturnTo,
} from '@autoinvest/contract/payments'
import type { Locale } from '@autoinvest/contract/text'
import { type JWTPayload, jwtVerify, SignJWT } from 'jose'

import type { Checkout } from '../../../config.ts'
import type { Context } from '../../../context.ts'
import { Problem } from '../../../problem.ts'

/** A message names its reader, so none can be played back to its sender. */
type Audience = 'checkout' | 'callback'

/** Who is looking, which decides a checkout's language and its way back. */
export interface Viewer {
  locale: Locale
  returnTo: ReturnTo
}

const ANSWER_WITHIN_MS = 10_000

export function sign(
  { secret }: Checkout,
  audience: Audience,
  claims: JWTPayload
): Promise<string> {
  return new SignJWT(claims)
    .setProtectedHeader({ alg: 'HS256' })
    .setAudience(audience)
    .sign(Buffer.from(secret))
}

export async function verify(
  { secret }: Checkout,
  audience: Audience,
  message: string
): Promise<JWTPayload> {
  const options = { algorithms: ['HS256'], audience }
  try {
    return (await jwtVerify(message, Buffer.from(secret), options)).payload
  } catch {
    throw new Problem(401, 'bad_signature', {
      cs: 'Zpráva nemá platný podpis.',
      en: 'The message has no valid signature.',
    })
  }
}

export function checkoutFor(ctx: Context, method: CheckoutMethod): Checkout {
  const checkout = ctx.config.checkouts[method]
  if (checkout) return checkout
  throw new Problem(
    409,
    'method_not_offered',
    {
      cs: 'Tento způsob platby nenabízíme. Zaplaťte prosím bankovním převodem.',
      en: 'This way of paying is not offered. Please pay by bank order.',
    },
    { field: 'method' }
  )
}

export const callbackUrl = (ctx: Context, method: CheckoutMethod): string =>
  `${ctx.config.publicUrl}/api/payments/callback/${method}`

/** The address of one of the app's screens, on the web or on the phone. */
export function returnUrl(ctx: Context, viewer: Viewer, path: string): string {
  return viewer.returnTo === 'app'
    ? `${APP_LINK}${path}`
    : `${ctx.config.publicUrl}/${path}`
}

/** The link that opens the checkout's page, if the method is still offered. */
export async function checkoutLink(
  ctx: Context,
  visit: CheckoutVisit
): Promise<string | undefined> {
  const checkout = ctx.config.checkouts[visit.method]
  if (!checkout) return undefined
  const link = new URL(checkout.url)
  link.searchParams.set('message', await sign(checkout, 'checkout', visit))
  return link.href
}

/** Resolves once the checkout has accepted. The result comes by callback. */
export async function askCheckout(
  ctx: Context,
  request: CheckoutRequest
): Promise<void> {
  const checkout = checkoutFor(ctx, request.method)
  const message = await sign(checkout, 'checkout', request)
  const { standInCheckout } = ctx.config
  if (standInCheckout) return standInCheckout(ctx, message)
  const reply = await fetch(checkout.url, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ message }),
    redirect: 'error',
    signal: AbortSignal.timeout(ANSWER_WITHIN_MS),
  })
  await reply.body?.cancel()
  if (!reply.ok) throw new Error(`The checkout answered ${reply.status}.`)
}
