import type { NewPasskey, PasskeyProof } from '@autoinvest/contract/sign-ins'

export interface Passkeys {
  available: () => boolean
  /** Null on a cancel, and `known` if this device already holds one of hers. */
  create: (options: object) => Promise<NewPasskey | 'known' | null>
  /** Null on a cancel. */
  prove: (options: object) => Promise<PasskeyProof | null>
}

/** A phone keeps a device token behind its biometrics instead. */
export const passkeys: Passkeys = {
  available: () => false,
  create: async () => null,
  prove: async () => null,
}
