import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { LatePayment } from '@autoinvest/contract/payments'

import { EmptyState } from '@/components/common/empty-state'
import { Section } from '@/components/common/section'
import { Text } from '@/components/common/text'
import { ActionButton } from '@/components/staff/action-button'
import { Waiting } from '@/components/staff/overdue'
import { PagedTable } from '@/components/staff/paged-table'
import { useFormat } from '@/hooks/use-format'
import { staffApi } from '@/lib/api/staff'

export function LatePaymentQueue(): ReactElement {
  const { t } = useTranslation(['staff', 'money'])
  const format = useFormat()
  return (
    <Section>
      <Text color="secondary">{t('late.hint')}</Text>
      <PagedTable<LatePayment>
        path="/staff/late-payments"
        label={t('late.title')}
        keyOf={payment => payment.id}
        empty={
          <EmptyState
            icon="check-circle"
            tone="success"
            title={t('late.empty')}
            hint={t('late.emptyHint')}
          />
        }
        columns={[
          { title: t('late.client'), flex: 2.4, cell: ({ email }) => email },
          {
            title: t('late.payment'),
            flex: 1.9,
            cell: ({ method, providerRef, id }) =>
              `${t(`money:method.${method}`)}\n${providerRef ?? id}`,
          },
          {
            title: t('late.waiting'),
            cell: ({ paidLateAt }) => (
              <Waiting queue="latePayments" since={paidLateAt} />
            ),
          },
          {
            title: t('late.asked'),
            flex: 1.3,
            cell: ({ refundAskedAt }) =>
              refundAskedAt
                ? format.dateTime(refundAskedAt)
                : t('late.notAccepted'),
          },
          {
            title: t('money:amount'),
            right: true,
            cell: ({ amountCzk }) =>
              format.money(amountCzk, { places: 'exact' }),
          },
        ]}
        actionsFlex={1.5}
        actions={({ id, amountCzk, email }) => (
          <ActionButton
            does="payment.refund"
            label={t('late.ask')}
            title={t('late.askTitle')}
            message={t('late.askHint', {
              amount: format.money(amountCzk),
              email,
            })}
            done={t('late.accepted')}
            action={() => staffApi.post(`/staff/late-payments/${id}/refund`)}
          />
        )}
      />
    </Section>
  )
}
