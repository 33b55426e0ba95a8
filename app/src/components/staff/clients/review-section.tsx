import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { ClientFile } from '@autoinvest/contract/staff-clients'

import { Row } from '@/components/common/layout'
import { Section } from '@/components/common/section'
import { ActionButton } from '@/components/staff/action-button'
import { Overdue } from '@/components/staff/overdue'
import { useConsole } from '@/hooks/use-console'
import { dueDayOf } from '@/hooks/use-waited'
import { staffApi } from '@/lib/api/staff'

type Props = ClientFile['reviews'][number]

export function ReviewSection({ queue, id, submittedAt }: Props): ReactElement {
  const { t } = useTranslation('staffClients')
  const { finish } = useConsole()
  const path = `/staff/${queue}/${id}` as const
  return (
    <Section
      title={t('decision')}
      hint={t(`${queue}.task`)}
      action={<Overdue dueOn={dueDayOf(queue, submittedAt)} />}
    >
      <Row gap="sm" wrap>
        <ActionButton
          label={t('approve')}
          variant="primary"
          title={t(`${queue}.approve`)}
          message={t(`${queue}.approved`)}
          done={t('approved')}
          action={() =>
            staffApi.post(`${path}/approve`, { submittedAt }).then(finish)
          }
        />
        <ActionButton
          label={t('reject')}
          danger
          reason={t('reason')}
          clientReads
          title={t(`${queue}.reject`)}
          message={t(`${queue}.rejected`)}
          done={t('rejected')}
          action={reason =>
            staffApi
              .post(`${path}/reject`, { submittedAt, reason })
              .then(finish)
          }
        />
      </Row>
    </Section>
  )
}
