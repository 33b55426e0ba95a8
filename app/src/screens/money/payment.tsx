import { useSuspenseQuery } from '@tanstack/react-query'
import { type ReactElement, useEffect } from 'react'
import { useTranslation } from 'react-i18next'

import { OfflineBanner } from '@/components/common/banner'
import { Button } from '@/components/common/button'
import { Page } from '@/components/common/page'
import { Section } from '@/components/common/section'
import { BankOrder } from '@/components/money/bank-order'
import { PaymentResult } from '@/components/money/payment-result'
import { useGo } from '@/hooks/use-go'
import { refreshAll } from '@/lib/queries/client'
import { isWaiting, paymentQuery } from '@/lib/queries/payments'
import type { ScreenProps } from '@/types/routes'

export default function Payment({
  route,
}: ScreenProps<'Payment'>): ReactElement {
  const { t } = useTranslation(['money', 'common'])
  const go = useGo()
  const { data: payment } = useSuspenseQuery(
    paymentQuery(route.params.paymentId)
  )
  const { goalId, status } = payment

  useEffect(() => {
    if (status === 'paid') void refreshAll()
  }, [status])

  if (payment.method !== 'bank_order' || !isWaiting(payment)) {
    return (
      <Page title={t('result.title')} plain>
        <Section>
          <OfflineBanner />
          <PaymentResult payment={payment} />
        </Section>
      </Page>
    )
  }

  return (
    <Page
      title={t('method.bank_order')}
      plain
      footer={
        <Button
          label={t('common:done')}
          onPress={() => go.backTo('GoalDetail', { goalId })}
        />
      }
    >
      <Section title={t('bank.title')} hint={t('bank.hint')}>
        <BankOrder order={payment} />
      </Section>
    </Page>
  )
}
