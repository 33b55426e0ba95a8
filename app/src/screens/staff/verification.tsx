import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { WaitingReview } from '@autoinvest/contract/staff-clients'

import { Button } from '@/components/common/button'
import { Row } from '@/components/common/layout'
import { Page } from '@/components/common/page'
import { Section } from '@/components/common/section'
import { ActionButton } from '@/components/staff/action-button'
import { ClientFile } from '@/components/staff/client-file'
import { PagedTable } from '@/components/staff/paged-table'
import { useWaited } from '@/hooks/use-waited'
import { staffApi } from '@/lib/api/staff'

const QUEUES = ['identities', 'iban-changes'] as const

interface Opened extends WaitingReview {
  queue: (typeof QUEUES)[number]
}

function Review({
  queue,
  id,
  userId,
  fullName,
  submittedAt,
  onClose,
}: Opened & { onClose: () => void }): ReactElement {
  const { t } = useTranslation('staffClients')
  const decide = (verdict: string, reason?: string): Promise<void> =>
    staffApi
      .post(`/staff/${queue}/${id}/${verdict}`, { submittedAt, reason })
      .then(onClose)
  return (
    <ClientFile id={userId} title={fullName} onClose={onClose}>
      <Section title={t('decision')} hint={t(`${queue}.task`)}>
        <Row gap="sm" wrap>
          <ActionButton
            label={t('approve')}
            variant="primary"
            title={t(`${queue}.approve`)}
            message={t(`${queue}.approved`)}
            done={t('approved')}
            action={() => decide('approve')}
          />
          <ActionButton
            label={t('reject')}
            danger
            reason={t('reason')}
            title={t(`${queue}.reject`)}
            message={t(`${queue}.rejected`)}
            done={t('rejected')}
            action={reason => decide('reject', reason)}
          />
        </Row>
      </Section>
    </ClientFile>
  )
}

export default function Verification(): ReactElement {
  const { t } = useTranslation('staffClients')
  const waited = useWaited()
  const [opened, setOpened] = useState<Opened>()
  if (opened) return <Review {...opened} onClose={() => setOpened(undefined)} />
  return (
    <Page title={t('verification')} full refreshable>
      {QUEUES.map(queue => (
        <Section key={queue} title={t(`${queue}.title`)}>
          <PagedTable<WaitingReview>
            path={`/staff/${queue}`}
            label={t(`${queue}.title`)}
            keyOf={item => item.id}
            empty={t(`${queue}.empty`)}
            columns={[
              { title: t('name'), flex: 1.5, cell: item => item.fullName },
              { title: t('email'), flex: 2, cell: item => item.email },
              { title: t('waiting'), cell: item => waited(item.submittedAt) },
            ]}
            actionsFlex={1}
            actions={item => (
              <Button
                label={t('review')}
                variant="quiet"
                compact
                onPress={() => setOpened({ ...item, queue })}
              />
            )}
          />
        </Section>
      ))}
    </Page>
  )
}
