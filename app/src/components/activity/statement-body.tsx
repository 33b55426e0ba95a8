import { useSuspenseQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/button'
import { EmptyState } from '@/components/common/empty-state'
import { Page } from '@/components/common/page'
import { Section } from '@/components/common/section'
import { useFormat } from '@/hooks/use-format'
import { useGo } from '@/hooks/use-go'
import { statementQuery } from '@/lib/queries/activity'

import { DocumentPage } from './document-page'

export function StatementBody({ month }: { month: string }): ReactElement {
  const { t } = useTranslation('activity')
  const format = useFormat()
  const go = useGo()
  const { data: statement } = useSuspenseQuery(statementQuery(month))
  if (statement)
    return (
      <DocumentPage
        title={t('statement.title', { month: format.month(month) })}
        fileUrl={statement.fileUrl}
        fileName={t('statement.fileName', { month })}
      />
    )
  return (
    <Page title={t('statement.short')} plain>
      <Section>
        <EmptyState
          icon="document"
          tone="neutral"
          title={t('statement.missing')}
          hint={t('empty.documents.hint')}
        >
          <Button
            label={t('statement.all')}
            onPress={() => go.to('Activity', { view: 'statements' })}
          />
        </EmptyState>
      </Section>
    </Page>
  )
}
