import type { Keys } from '../../../config.ts'
import { seal, unseal } from '../../../db/encryption.ts'

export interface IdentityNumbers {
  birthNumber: string
  idDocNumber: string
}

/** All of a client's document numbers are sealed alike, so one can take another's place. */
export const documentPlace = (userId: string): string => `idDocNumber:${userId}`

const throughCipher =
  (cipher: typeof seal) =>
  (keys: Keys, userId: string, numbers: IdentityNumbers): IdentityNumbers => ({
    birthNumber: cipher(keys, `birthNumber:${userId}`, numbers.birthNumber),
    idDocNumber: cipher(keys, documentPlace(userId), numbers.idDocNumber),
  })

export const sealNumbers = throughCipher(seal)
export const unsealNumbers = throughCipher(unseal)
