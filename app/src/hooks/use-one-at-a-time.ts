import { useRef } from 'react'

/** Ignores a call while an earlier one is running, even before the next render. */
export function useOneAtATime<Args extends unknown[]>(
  work: (...args: Args) => unknown
): (...args: Args) => Promise<void> {
  const running = useRef(false)
  return async (...args) => {
    if (running.current) return
    running.current = true
    try {
      await work(...args)
    } finally {
      running.current = false
    }
  }
}
