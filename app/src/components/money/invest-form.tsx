import {
  useMutation,
  usePrefetchQuery,
  useSuspenseQuery,
} from '@tanstack/react-query'
import { type ReactElement, useState } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import {
  type NewPayment,
  newPayment,
  type Payment,
} from '@autoinvest/contract/payments'

import { Banner, OfflineBanner } from '@/components/common/banner'
import { Button } from '@/components/common/button'
import { Toggle } from '@/components/common/chips'
import { Page } from '@/components/common/page'
import { Section } from '@/components/common/section'
import { IdentityBanner } from '@/components/account/banners'
import { usePayee } from '@/hooks/data/use-payee'
import { useGo } from '@/hooks/use-go'
import { useIdempotencyKey } from '@/hooks/use-idempotency-key'
import { useOnline } from '@/hooks/use-online'
import { useAppDispatch } from '@/hooks/use-store'
import { useZodForm } from '@/hooks/use-zod-form'
import { createPayment } from '@/lib/api/payments'
import { queryClient } from '@/lib/queries/client'
import { paymentOptionsQuery } from '@/lib/queries/payments'
import { profileQuery } from '@/lib/queries/profile'
import { underWayQuery } from '@/lib/queries/under-way'
import { typedAmount } from '@/lib/utils/keypad'
import { checkoutOpened } from '@/store/slices/checkouts'

import { Checkout } from './checkout'
import { ClosedGoal } from './closed-goal'
import { DepositAmount } from './deposit-amount'

interface Props {
  goalId: string
  amount?: string
}

export function InvestForm({ goalId, amount = '' }: Props): ReactElement {
  const { t } = useTranslation(['money', 'split'])
  const go = useGo()
  const dispatch = useAppDispatch()
  const online = useOnline()
  const keys = useIdempotencyKey()
  usePrefetchQuery(paymentOptionsQuery)
  const payee = usePayee(goalId)
  const { data: profile } = useSuspenseQuery(profileQuery)
  const { data: options } = useSuspenseQuery(paymentOptionsQuery)
  const { control, formState, getValues } = useZodForm(newPayment, {
    goalId: payee.id,
    method: options.methods[0],
    amountCzk: typedAmount(amount),
  })
  const { field: method } = useController({ control, name: 'method' })
  const { field: typed } = useController({ control, name: 'amountCzk' })
  const [opened, setOpened] = useState<Payment | null>(null)

  const showResult = ({ id }: Payment): void =>
    go.replace('Payment', { paymentId: id })
  const { mutate, isPending } = useMutation({
    mutationFn: (asked: NewPayment) =>
      createPayment(asked, { idempotencyKey: keys.keyFor(asked) }),
    onSettled: () => void queryClient.invalidateQueries(underWayQuery),
    onSuccess: payment => {
      if (!payment.checkoutUrl) return showResult(payment)
      dispatch(checkoutOpened(payment.id))
      setOpened(payment)
    },
  })

  if (!payee.isOpen)
    return <ClosedGoal title={t('invest.title')} isAll={!payee.id} />

  const busy = isPending || opened !== null
  const ready = formState.isValid && profile.kycStatus === 'approved' && online
  const pay = (): void => {
    if (ready && !busy) mutate(getValues())
  }

  return (
    <Page
      title={t('invest.title')}
      plain
      footer={
        <Button
          label={t(`invest.pay.${method.value}`)}
          disabled={!ready}
          busy={busy}
          onPress={pay}
        />
      }
    >
      <Section>
        <OfflineBanner />
        <IdentityBanner />
        {options.methods.length > 1 && (
          <Toggle
            label={t('howToPay')}
            options={options.methods.map(value => ({
              value,
              label: t(`method.${value}`),
            }))}
            value={method.value}
            onChange={method.onChange}
          />
        )}
        {method.value === 'pay_later' && (
          <Banner
            tone="warning"
            title={t('invest.loanTitle')}
            message={t('invest.loan')}
          />
        )}
        <DepositAmount
          label={
            payee.name === null
              ? t('split:amount')
              : t('invest.amount', { goal: payee.name })
          }
          value={String(typed.value)}
          onChange={typed.onChange}
          onSubmit={pay}
          compact={method.value === 'pay_later'}
        />
      </Section>
      {opened?.checkoutUrl && (
        <Checkout url={opened.checkoutUrl} onClose={() => showResult(opened)} />
      )}
    </Page>
  )
}
