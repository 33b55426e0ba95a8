import { useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { FailedMail } from '@autoinvest/contract/failed-mail'

import { EmptyState } from '@/components/common/empty-state'
import { Section } from '@/components/common/section'
import { Text } from '@/components/common/text'
import { useFormat } from '@/hooks/use-format'
import { useWaited } from '@/hooks/use-waited'
import { staffApi } from '@/lib/api/staff'
import { queueSizesQuery } from '@/lib/queries/staff'

import { ActionButton } from './action-button'
import { PagedTable } from './paged-table'

export function FailedMailList(): ReactElement {
  const { t } = useTranslation('staffClients')
  const format = useFormat()
  const waited = useWaited()
  const { data: queues } = useQuery(queueSizesQuery)
  return (
    <Section>
      <Text color="secondary">{t('mail.hint')}</Text>
      {!!queues?.failedMail?.count && (
        <ActionButton
          label={t('mail.retry')}
          title={t('mail.retryTitle')}
          message={t('mail.retryHint')}
          done={t('mail.retried')}
          action={() => staffApi.post('/staff/failed-mail/retry')}
        />
      )}
      <PagedTable<FailedMail>
        path="/staff/failed-mail"
        label={t('mail.title')}
        keyOf={mail => mail.id}
        empty={
          <EmptyState
            icon="check-circle"
            tone="success"
            title={t('mail.empty')}
            hint={t('mail.emptyHint')}
          />
        }
        columns={[
          {
            title: t('mail.mail'),
            flex: 2.6,
            cell: ({ recipient, subject }) => `${recipient}\n${subject}`,
          },
          { title: t('mail.failure'), flex: 2.6, cell: mail => mail.failure },
          { title: t('mail.waiting'), cell: mail => waited(mail.createdAt) },
          {
            title: t('mail.nextTry'),
            flex: 1.4,
            cell: ({ nextTryAt }) =>
              nextTryAt ? format.dateTime(nextTryAt) : t('mail.noTry'),
          },
        ]}
        actions={({ id, recipient, subject }) => (
          <ActionButton
            label={t('mail.dismiss')}
            title={t('mail.dismissTitle')}
            message={t('mail.dismissHint', { recipient, subject })}
            done={t('mail.dismissed')}
            reason
            danger
            action={reason =>
              staffApi.post(`/staff/failed-mail/${id}/dismiss`, { reason })
            }
          />
        )}
      />
    </Section>
  )
}
