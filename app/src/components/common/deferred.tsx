import { queryOptions, useSuspenseQuery } from '@tanstack/react-query'
import type { ComponentType, FunctionComponent, ReactElement } from 'react'

import { loadAllTexts } from '@/lib/lang'
import { queryClient } from '@/lib/queries/client'

export type Deferred<Props> = FunctionComponent<Props> & {
  preload: () => Promise<void>
}

let count = 0

/**
 * A component whose code, and all texts, load when first needed. Unlike `lazy`,
 * it can be retried after a failure, and once preloaded it never suspends.
 */
export function deferred<Props extends object>(
  load: () => Promise<{ default: ComponentType<Props> }>
): Deferred<Props> {
  const code = queryOptions({
    queryKey: ['code', ++count],
    queryFn: async () => (await Promise.all([load(), loadAllTexts()]))[0],
    staleTime: 'static',
    gcTime: Infinity,
    structuralSharing: false,
  })
  function Loaded(props: Props): ReactElement {
    const { default: Component } = useSuspenseQuery(code).data
    return <Component {...props} />
  }
  return Object.assign(Loaded, {
    preload: () => queryClient.prefetchQuery(code),
  })
}
