import { type ComponentType, type ReactElement, Suspense } from 'react'
import { ErrorBoundary } from 'react-error-boundary'

/**
 * Components that run beside the screens while a client is signed in, such as
 * watchers and dialog hosts. List them with `lazy`, to keep the launch light.
 */
const COMPANIONS: ComponentType[] = []

export function Companions(): ReactElement[] {
  return COMPANIONS.map((Companion, index) => (
    <ErrorBoundary key={index} fallback={null}>
      <Suspense>
        <Companion />
      </Suspense>
    </ErrorBoundary>
  ))
}
