import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import {
  REVIEW_QUEUES,
  type WaitingReview,
} from '@autoinvest/contract/staff-clients'

import { Button } from '@/components/common/button'
import { Section } from '@/components/common/section'
import { Waiting } from '@/components/staff/overdue'
import { PagedTable } from '@/components/staff/paged-table'
import { useConsole } from '@/hooks/use-console'

export function ReviewQueues(): ReactElement[] {
  const { t } = useTranslation('staffClients')
  const { openItem } = useConsole()
  return REVIEW_QUEUES.map(queue => (
    <Section key={queue} title={t(`${queue}.title`)}>
      <PagedTable<WaitingReview>
        path={`/staff/${queue}`}
        label={t(`${queue}.title`)}
        keyOf={item => item.id}
        empty={t(`${queue}.empty`)}
        columns={[
          { title: t('name'), flex: 1.5, cell: item => item.fullName },
          { title: t('email'), flex: 2, cell: item => item.email },
          {
            title: t('waiting'),
            flex: 1.5,
            cell: item => <Waiting queue={queue} since={item.submittedAt} />,
          },
        ]}
        actionsFlex={1}
        actions={item => (
          <Button
            label={t('review')}
            variant="quiet"
            compact
            onPress={() => openItem(item.userId)}
          />
        )}
      />
    </Section>
  ))
}
