import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { Withdrawal } from '@autoinvest/contract/withdrawals'

import { type Step, Steps } from '@/components/common/steps'
import { useFormat } from '@/hooks/use-format'

const STEPS = ['requested', 'selling', 'checking', 'paying'] as const

function stepsDone({ status, sold }: Withdrawal): number {
  if (status === 'paid') return 4
  if (status === 'approved') return 3
  return sold ? 2 : 1
}

export function WithdrawalSteps({
  withdrawal,
}: {
  withdrawal: Withdrawal
}): ReactElement {
  const { t } = useTranslation('money')
  const format = useFormat()
  const done = stepsDone(withdrawal)
  const dates = {
    when: format.dateTime(withdrawal.requestedAt),
    day: format.longDay(withdrawal.settlesOn),
  }
  const steps = STEPS.map((step, index): Step => {
    const label = t(`progress.${step}.label`)
    const hint =
      step === 'paying' && withdrawal.late
        ? t('progress.paying.late')
        : t(`progress.${step}.hint`, dates)
    if (index >= done)
      return { label, hint, state: index === done ? 'current' : 'next' }
    return { label, hint: index === 0 ? hint : undefined, state: 'done' }
  })
  return <Steps steps={steps} />
}
