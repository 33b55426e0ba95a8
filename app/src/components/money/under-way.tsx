import { type ReactElement, Suspense } from 'react'
import { ErrorBoundary } from 'react-error-boundary'

import { deferred } from '@/components/common/deferred'
import { useUnderWay } from '@/hooks/data/use-under-way'

const List = deferred(() => import('./under-way-list'))

/**
 * What is under way and what needs her, in all or for one goal. It never holds
 * up its page, and its code loads only when there is something to show.
 */
export function UnderWay({ goalId }: { goalId?: string }): ReactElement | null {
  const items = useUnderWay(goalId)
  if (items.length === 0) return null
  return (
    <ErrorBoundary fallback={null} resetKeys={[items.length]}>
      <Suspense>
        <List items={items} namesGoals={!goalId} />
      </Suspense>
    </ErrorBoundary>
  )
}
