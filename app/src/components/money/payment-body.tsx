import { useSuspenseQuery } from '@tanstack/react-query'
import { type ReactElement, useEffect } from 'react'
import { useTranslation } from 'react-i18next'

import { OfflineBanner } from '@/components/common/banner'
import { Button } from '@/components/common/button'
import { Page } from '@/components/common/page'
import { Section } from '@/components/common/section'
import { useGo } from '@/hooks/use-go'
import { cancelBankOrder } from '@/lib/api/payments'
import { refreshAll } from '@/lib/queries/client'
import { isWaiting, paymentQuery } from '@/lib/queries/payments'

import { BankOrder } from './bank-order'
import { PaymentResult } from './payment-result'
import { TakeBackButton } from './take-back-button'

export function PaymentBody({
  paymentId,
}: {
  paymentId: string
}): ReactElement {
  const { t } = useTranslation(['money', 'common'])
  const go = useGo()
  const { data: payment } = useSuspenseQuery(paymentQuery(paymentId))
  const { goalId, status } = payment

  useEffect(() => {
    if (status === 'paid') void refreshAll()
  }, [status])

  if (!payment.variableSymbol || !isWaiting(payment)) {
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
          onPress={() =>
            goalId ? go.backTo('GoalDetail', { goalId }) : go.to('Home')
          }
        />
      }
    >
      <Section title={t('bank.title')} hint={t('bank.hint')}>
        <BankOrder order={payment} />
        <TakeBackButton
          subject="bankOrder"
          send={() => cancelBankOrder(paymentId)}
        />
      </Section>
    </Page>
  )
}
