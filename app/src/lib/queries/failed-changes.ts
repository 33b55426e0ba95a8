import { type Mutation, MutationCache } from '@tanstack/react-query'

import { isWorthRetrying } from '@/lib/api/errors'
import { toast } from '@/lib/toast'

type Change = Mutation<unknown, unknown, unknown>

/**
 * Offers to send a failed change again, but only while it is the latest attempt
 * of a form that is still open. Any later, it could repeat what has succeeded.
 */
export function cacheOfferingRetries(): MutationCache {
  const latestAttempts = new WeakSet<Change>()
  let offered: Change | undefined

  const cache = new MutationCache({
    onMutate: () => toast.dropFailure(),
    onError(error, variables, _context, change) {
      if (!isWorthRetrying(error)) return
      if (!latestAttempts.has(change)) return toast.error(error.message)
      offered = change
      toast.failure(error.message, {
        onRetry() {
          if (latestAttempts.has(change) && change.state.status === 'error')
            change.execute(variables).catch(() => {})
        },
      })
    },
  })
  // A form stops observing its attempt when it closes, or makes another.
  cache.subscribe(({ type, mutation }) => {
    if (type === 'observerAdded') latestAttempts.add(mutation)
    if (type !== 'observerRemoved') return
    latestAttempts.delete(mutation)
    if (mutation === offered) toast.dropFailure()
  })
  return cache
}
