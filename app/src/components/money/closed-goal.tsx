import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/button'
import { EmptyState } from '@/components/common/empty-state'
import { Page } from '@/components/common/page'
import { Section } from '@/components/common/section'
import { useGo } from '@/hooks/use-go'

/** Stands in for a form when its goal takes no more money. */
export function ClosedGoal({ title }: { title: string }): ReactElement {
  const { t } = useTranslation('money')
  const go = useGo()
  return (
    <Page title={title} plain>
      <Section>
        <EmptyState
          icon="lock"
          tone="neutral"
          title={t('closed.title')}
          hint={t('closed.hint')}
        >
          <Button label={t('closed.action')} onPress={() => go.to('Home')} />
        </EmptyState>
      </Section>
    </Page>
  )
}
