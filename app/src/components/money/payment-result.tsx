import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { Payment } from '@autoinvest/contract/payments'

import { Button } from '@/components/common/button'
import { EmptyState } from '@/components/common/empty-state'
import type { IconName } from '@/components/common/icon'
import { useFormat } from '@/hooks/use-format'
import { useGo } from '@/hooks/use-go'
import { isWaiting } from '@/lib/queries/payments'
import type { Tone } from '@/lib/theme'
import { ALL } from '@/types/routes'

import { Checkout } from './checkout'

const LOOKS = {
  waiting: { icon: 'clock', tone: 'info' },
  paid: { icon: 'check-circle', tone: 'success' },
  cardRefused: { icon: 'x-circle', tone: 'danger' },
  loanRefused: { icon: 'x-circle', tone: 'danger' },
  expired: { icon: 'clock', tone: 'danger' },
  cancelled: { icon: 'x-circle', tone: 'neutral' },
  goalClosed: { icon: 'lock', tone: 'warning' },
  owedBack: { icon: 'history', tone: 'warning' },
  refunded: { icon: 'history', tone: 'neutral' },
} satisfies Record<string, { icon: IconName; tone: Tone }>

function resultOf(payment: Payment): keyof typeof LOOKS {
  const { status, failure, method } = payment
  if (isWaiting(payment))
    return method === 'bank_order' ? 'goalClosed' : 'waiting'
  if (status === 'paid' || status === 'refunded') return status
  if (payment.owedBack) return 'owedBack'
  if (failure === 'expired' || failure === 'cancelled') return failure
  return method === 'pay_later' ? 'loanRefused' : 'cardRefused'
}

/** How a payment stands, and what the saver can do next. */
export function PaymentResult({ payment }: { payment: Payment }): ReactElement {
  const { t } = useTranslation('money')
  const format = useFormat()
  const go = useGo()
  const [paying, setPaying] = useState(false)
  const { goalId, checkoutUrl } = payment
  const result = resultOf(payment)
  const amount = format.money(payment.amountCzk)
  const failed =
    !isWaiting(payment) && result !== 'paid' && result !== 'cancelled'

  return (
    <View key={result} role={failed ? 'alert' : 'status'}>
      <EmptyState
        {...LOOKS[result]}
        title={t(`result.${result}.title`, { amount })}
        hint={t(`result.${result}.hint`, { amount })}
      >
        {checkoutUrl && (
          <Button
            label={t('result.resume')}
            needsNetwork
            onPress={() => setPaying(true)}
          />
        )}
        {failed && (
          <Button
            label={t('result.again')}
            needsNetwork
            onPress={() =>
              go.replace('Invest', {
                goalId: goalId ?? ALL,
                amount: payment.amountCzk,
              })
            }
          />
        )}
        {result === 'goalClosed' || !goalId ? (
          <Button
            label={t('closed.action')}
            variant={failed || checkoutUrl ? 'quiet' : 'primary'}
            onPress={() => go.to('Home')}
          />
        ) : (
          <Button
            label={t('toGoal')}
            variant={result === 'paid' ? 'primary' : 'quiet'}
            onPress={() => go.backTo('GoalDetail', { goalId })}
          />
        )}
      </EmptyState>
      {paying && checkoutUrl && (
        <Checkout url={checkoutUrl} onClose={() => setPaying(false)} />
      )}
    </View>
  )
}
