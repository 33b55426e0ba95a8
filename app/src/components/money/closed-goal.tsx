import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/button'
import { EmptyState } from '@/components/common/empty-state'
import { Page } from '@/components/common/page'
import { Section } from '@/components/common/section'
import { useGo } from '@/hooks/use-go'

interface Props {
  title: string
  /** The form is for all goals, and none has a share. */
  isAll?: boolean
}

/** Stands in for a form when its goal takes no more money. */
export function ClosedGoal({ title, isAll }: Props): ReactElement {
  const { t } = useTranslation(['money', 'split'])
  const go = useGo()
  return (
    <Page title={title} plain>
      <Section>
        {isAll ? (
          <EmptyState
            icon="pie-chart"
            title={t('split:noShares')}
            hint={t('split:sharesHint')}
          >
            <Button
              label={t('split:setShares')}
              onPress={() => go.replace('Split')}
            />
          </EmptyState>
        ) : (
          <EmptyState
            icon="lock"
            tone="neutral"
            title={t('closed.title')}
            hint={t('closed.hint')}
          >
            <Button label={t('closed.action')} onPress={() => go.to('Home')} />
          </EmptyState>
        )}
      </Section>
    </Page>
  )
}
