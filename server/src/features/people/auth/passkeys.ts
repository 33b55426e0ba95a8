import type { NewPasskey, PasskeyProof } from '@autoinvest/contract/sign-ins'
import { minutesAfter } from '@autoinvest/core/calendar/prague'
import { parse as uuidBytes, v7 as uuid } from 'uuid'

import { isLoopback } from '../../../config.ts'
import type { Context } from '../../../context.ts'
import { notFound, Problem } from '../../../problem.ts'

const CHALLENGE_MINUTES = 5
const MOST_PASSKEYS = 20

/** Loaded at first use, which keeps the start quick. */
const webAuthn = () => import('@simplewebauthn/server')

/** Browsers make no passkey for a numeric address, so a local server takes them at `localhost`. */
function site({ config }: Context): {
  expectedRPID: string
  expectedOrigin: string
} {
  const url = new URL(config.publicUrl)
  if (isLoopback(url)) url.hostname = 'localhost'
  return { expectedRPID: url.hostname, expectedOrigin: url.origin }
}

export const passkeyRefused = (): Problem =>
  new Problem(403, 'passkey_refused', {
    cs: 'Tento přístupový klíč u nás neplatí. Použijte heslo.',
    en: 'This passkey does not work here. Use your password.',
  })

async function keepChallenge(
  { db, clock }: Context,
  challenge: string,
  userId: string | null
): Promise<void> {
  const expiresAt = minutesAfter(clock.real(), CHALLENGE_MINUTES)
  await db
    .insertInto('passkeyChallenges')
    .values({ challenge, userId, expiresAt })
    .execute()
}

const spendChallenge =
  ({ db, clock }: Context, userId: string | null) =>
  async (challenge: string): Promise<boolean> =>
    /^[\w-]+$/.test(challenge) &&
    !!(await db
      .deleteFrom('passkeyChallenges')
      .where('challenge', '=', challenge)
      .where('userId', 'is not distinct from', userId)
      .where('expiresAt', '>', clock.real())
      .returning('challenge')
      .executeTakeFirst())

export async function optionsToAdd(
  ctx: Context,
  userId: string
): Promise<{ challenge: string }> {
  const { email } = await ctx.db
    .selectFrom('users')
    .select('email')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow()
  const known = await ctx.db
    .selectFrom('passkeys')
    .select('credentialId as id')
    .where('userId', '=', userId)
    .execute()
  if (known.length >= MOST_PASSKEYS)
    throw new Problem(409, 'too_many_passkeys', {
      cs: `Můžete mít nejvýše ${MOST_PASSKEYS} přístupových klíčů. Nejdřív některý odeberte.`,
      en: `You can have at most ${MOST_PASSKEYS} passkeys. Remove one first.`,
    })
  const options = await (
    await webAuthn()
  ).generateRegistrationOptions({
    rpName: ctx.config.dealer.name,
    rpID: site(ctx).expectedRPID,
    userName: email,
    userID: Uint8Array.from(uuidBytes(userId)),
    excludeCredentials: known,
    authenticatorSelection: {
      residentKey: 'required',
      userVerification: 'required',
    },
  })
  await keepChallenge(ctx, options.challenge, userId)
  return options
}

/** In a transaction. Gives the new passkey's id. */
export async function addPasskey(
  ctx: Context,
  userId: string,
  made: NewPasskey,
  label: string | null
): Promise<string> {
  const result = await (
    await webAuthn()
  )
    .verifyRegistrationResponse({
      ...site(ctx),
      response: { ...made, clientExtensionResults: {} },
      expectedChallenge: spendChallenge(ctx, userId),
      requireUserVerification: true,
    })
    .catch(() => null)
  if (!result?.verified) throw passkeyRefused()
  const { credential } = result.registrationInfo
  const { id } = await ctx.db
    .insertInto('passkeys')
    .values({
      id: uuid(),
      userId,
      credentialId: credential.id,
      publicKey: credential.publicKey,
      counter: BigInt(credential.counter),
      label,
      createdAt: ctx.clock.now(),
    })
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(passkeyRefused)
  return id
}

export async function optionsToUse(
  ctx: Context,
  passkeyId: string | undefined
): Promise<{ challenge: string }> {
  const only =
    passkeyId &&
    (await ctx.db
      .selectFrom('passkeys')
      .select('credentialId as id')
      .where('id', '=', passkeyId)
      .executeTakeFirstOrThrow(notFound))
  const options = await (
    await webAuthn()
  ).generateAuthenticationOptions({
    rpID: site(ctx).expectedRPID,
    allowCredentials: only ? [only] : [],
    userVerification: 'required',
  })
  await keepChallenge(ctx, options.challenge, null)
  return options
}

/** In a transaction, until whose commit the passkey cannot be removed. */
export async function checkPasskey(
  ctx: Context,
  proof: PasskeyProof
): Promise<{ passkeyId: string; userId: string }> {
  const { id, userId, publicKey, counter } = await ctx.db
    .selectFrom('passkeys')
    .selectAll()
    .where('credentialId', '=', proof.id)
    .forUpdate()
    .executeTakeFirstOrThrow(passkeyRefused)
  const result = await (
    await webAuthn()
  )
    .verifyAuthenticationResponse({
      ...site(ctx),
      response: { ...proof, clientExtensionResults: {} },
      expectedChallenge: spendChallenge(ctx, null),
      credential: {
        id: proof.id,
        publicKey: Uint8Array.from(publicKey),
        counter: Number(counter),
      },
      requireUserVerification: true,
    })
    .catch(() => null)
  if (!result?.verified) throw passkeyRefused()
  await ctx.db
    .updateTable('passkeys')
    .set({ counter: BigInt(result.authenticationInfo.newCounter) })
    .where('id', '=', id)
    .execute()
  return { passkeyId: id, userId }
}
