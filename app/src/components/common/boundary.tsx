import { QueryErrorResetBoundary } from '@tanstack/react-query'
import {
  type ComponentType,
  Fragment,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  Suspense,
  useEffect,
} from 'react'
import { ErrorBoundary } from 'react-error-boundary'
import { useTranslation } from 'react-i18next'

import { useOnline } from '@/hooks/use-online'
import { messageOf } from '@/lib/api/errors'
import { onRecovery } from '@/lib/queries/client'

import { Button } from './button'
import { EmptyState } from './empty-state'
import { Page } from './page'
import { Section } from './section'
import { RowsSkeleton } from './skeleton'

interface FailureProps {
  error: unknown
  onRetry: () => void
}

/** A read that failed. It tries again by itself when the connection returns. */
export function LoadFailure({ error, onRetry }: FailureProps): ReactElement {
  const { t } = useTranslation()
  const online = useOnline()
  // After a release, an open tab asks for scripts that no longer exist.
  const outdated =
    online && error instanceof Error && error.name === 'AsyncRequireError'
  useEffect(() => onRecovery(onRetry), [onRetry])
  return (
    <EmptyState
      icon={online ? 'warning' : 'offline'}
      tone="neutral"
      title={t('trouble.title')}
      hint={online ? messageOf(error) : t('trouble.offline')}
    >
      <Button
        label={t('retry')}
        variant="quiet"
        onPress={outdated ? () => window.location.reload() : onRetry}
      />
    </EmptyState>
  )
}

interface Props extends PropsWithChildren {
  /** A skeleton shaped like the content. */
  fallback?: ReactNode
  /** Wraps the skeleton and the failure, for example in a `Section`. */
  frame?: ComponentType<PropsWithChildren>
}

/** Shows a skeleton while its children suspend, and a retry if they throw. */
export function Boundary({
  fallback = <RowsSkeleton />,
  frame: Frame = Fragment,
  children,
}: Props): ReactElement {
  return (
    <QueryErrorResetBoundary>
      {({ reset }) => (
        <ErrorBoundary
          onReset={reset}
          fallbackRender={({ error, resetErrorBoundary }) => (
            <Frame>
              <LoadFailure error={error} onRetry={resetErrorBoundary} />
            </Frame>
          )}
        >
          <Suspense fallback={<Frame>{fallback}</Frame>}>{children}</Suspense>
        </ErrorBoundary>
      )}
    </QueryErrorResetBoundary>
  )
}

function UntitledPage({ children }: PropsWithChildren): ReactElement {
  return (
    <Page title="" plain>
      <Section>{children}</Section>
    </Page>
  )
}

/** A navigator's `screenLayout`: it gives each screen a boundary. */
export const screenLayout = ({ children }: PropsWithChildren): ReactElement => (
  <Boundary frame={UntitledPage}>{children}</Boundary>
)
