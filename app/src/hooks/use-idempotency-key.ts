import { randomUUID } from 'expo-crypto'
import { useState } from 'react'

export interface IdempotencyKeys {
  /** The same request gets the same key, so a retry cannot pay twice. */
  keyFor: (request: unknown) => string
  /** Call after a success: the same request is then a new one. */
  reset: () => void
}

export function useIdempotencyKey(): IdempotencyKeys {
  const [keys] = useState<IdempotencyKeys>(() => {
    const issued = new Map<string, string>()
    return {
      keyFor: request => {
        const text = JSON.stringify(request)
        const key = issued.get(text) ?? randomUUID()
        issued.set(text, key)
        return key
      },
      reset: () => issued.clear(),
    }
  })
  return keys
}
