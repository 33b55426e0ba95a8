import {
  notifyManager,
  onlineManager,
  QueryClient,
} from '@tanstack/react-query'

import { cacheOfferingRetries } from './failed-changes'

// With the default timer, a second tap can come before its button turns busy.
notifyManager.setScheduler(queueMicrotask)

/** Loaded code and the server's mode belong to no client. */
const LASTING: unknown[] = ['code', 'health']

export const queryClient = new QueryClient({
  defaultOptions: {
    // Offline, a call fails at once and the screen says so; nothing queues.
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: false,
      staleTime: 10_000,
    },
    mutations: { networkMode: 'always' },
  },
  mutationCache: cacheOfferingRetries(),
})

/** Reads everything on screen again. Call it after a change is saved. */
export const refreshAll = (): Promise<void> => queryClient.invalidateQueries()

/** Drops all that the server has said about a client. */
export function forgetReplies(): void {
  queryClient.getMutationCache().clear()
  queryClient.removeQueries({
    predicate: ({ queryKey }) => !LASTING.includes(queryKey[0]),
  })
}

const waiting = new Set<() => void>()

/** Calls `retry` when the connection returns or the retry toast is pressed. */
export function onRecovery(retry: () => void): () => void {
  waiting.add(retry)
  // Subscribing can report a change at once, before the caller can unsubscribe.
  const unsubscribe = onlineManager.subscribe(online => {
    if (online) queueMicrotask(() => waiting.has(retry) && retry())
  })
  return () => {
    waiting.delete(retry)
    unsubscribe()
  }
}

export function retryFailedQueries(): void {
  waiting.forEach(retry => retry())
  void queryClient.refetchQueries({
    type: 'active',
    predicate: query => query.state.status === 'error',
  })
}
