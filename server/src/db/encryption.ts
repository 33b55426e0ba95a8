import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto'

import type { Keys } from '../config.ts'

const IV_BYTES = 12
const TAG_BYTES = 16

export const currentKeyId = (keys: Keys): string => [...keys.data.keys()][0]!

function keyNamed(keys: Keys, id: string): Uint8Array {
  const key = keys.data.get(id)
  if (key) return key
  throw new Error(`Data is encrypted with the key "${id}", which is not set.`)
}

/**
 * AES-256-GCM, written `keyId:base64`. It opens only for the same `place`,
 * so that a value cannot be moved to another row or column.
 */
export function seal(keys: Keys, place: string, text: string): string {
  const id = currentKeyId(keys)
  const iv = randomBytes(IV_BYTES)
  const cipher = createCipheriv('aes-256-gcm', keyNamed(keys, id), iv)
  cipher.setAAD(Buffer.from(place))
  const parts = [iv, cipher.update(text), cipher.final(), cipher.getAuthTag()]
  return `${id}:${Buffer.concat(parts).toString('base64')}`
}

export function unseal(keys: Keys, place: string, sealed: string): string {
  const colon = sealed.lastIndexOf(':')
  const bytes = Buffer.from(sealed.slice(colon + 1), 'base64')
  const decipher = createDecipheriv(
    'aes-256-gcm',
    keyNamed(keys, sealed.slice(0, colon)),
    bytes.subarray(0, IV_BYTES),
    { authTagLength: TAG_BYTES }
  )
  decipher.setAAD(Buffer.from(place)).setAuthTag(bytes.subarray(-TAG_BYTES))
  const text = decipher.update(bytes.subarray(IV_BYTES, -TAG_BYTES))
  return Buffer.concat([text, decipher.final()]).toString()
}
