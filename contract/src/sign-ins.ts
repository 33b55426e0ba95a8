import * as z from 'zod'

import { confirmation, tokens } from './auth.ts'
import { id, instant } from './common.ts'

const named = {
  id: z.string(),
  /** Such as `Firefox, Windows`, where the device told. */
  label: z.string().nullable(),
}

export const waysIn = z.object({
  signIns: z.array(
    z.object({ ...named, lastUsedAt: instant, current: z.boolean() })
  ),
  /** Phones that are not signed in now, but whose biometrics would sign them in. */
  devices: z.array(z.object({ id: z.string(), createdAt: instant })),
  passkeys: z.array(z.object({ ...named, createdAt: instant })),
})
export type WaysIn = z.infer<typeof waysIn>

/** WebAuthn's options as JSON, to be handed to the browser as they are. */
export const passkeyOptions = z.looseObject({ challenge: z.string() })

/** With the id of a passkey, the browser offers only that one. */
export const challengeRequest = z.object({ passkeyId: id.optional() })

const encoded = z
  .string()
  .max(20_000)
  .regex(/^[\w-]*$/)

const credential = {
  id: encoded,
  rawId: encoded,
  type: z.literal('public-key'),
}

export const newPasskey = z.object({
  ...credential,
  response: z.object({ clientDataJSON: encoded, attestationObject: encoded }),
})
export type NewPasskey = z.infer<typeof newPasskey>

export const passkeyProof = z.object({
  ...credential,
  response: z.object({
    clientDataJSON: encoded,
    authenticatorData: encoded,
    signature: encoded,
  }),
})
export type PasskeyProof = z.infer<typeof passkeyProof>

export const passkey = z.object({ passkeyId: z.string() })
export const passkeyConfirmation = passkey.extend(confirmation.shape)
export const passkeySignIn = passkey.extend({
  ...tokens.shape,
  email: z.string(),
})
