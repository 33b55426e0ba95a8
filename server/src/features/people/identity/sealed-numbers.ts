import type { Keys } from '../../../config.ts'
import { seal, unseal } from '../../../db/encryption.ts'

export interface IdentityNumbers {
  birthNumber: string
  idDocNumber: string
}

const throughCipher =
  (cipher: typeof seal) =>
  (keys: Keys, userId: string, numbers: IdentityNumbers): IdentityNumbers => ({
    birthNumber: cipher(keys, `birthNumber:${userId}`, numbers.birthNumber),
    idDocNumber: cipher(keys, `idDocNumber:${userId}`, numbers.idDocNumber),
  })

export const sealNumbers = throughCipher(seal)
export const unsealNumbers = throughCipher(unseal)
