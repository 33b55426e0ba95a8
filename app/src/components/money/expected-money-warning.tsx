import { useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Banner } from '@/components/common/banner'
import { useUnderWay } from '@/hooks/data/use-under-way'
import { useFormat } from '@/hooks/use-format'
import { plansQuery } from '@/lib/queries/payments'

/** Before a goal ends: the money that her bank may still send to it. */
export function ExpectedMoneyWarning({
  goalId,
}: {
  goalId: string
}): ReactElement | null {
  const { t } = useTranslation('money')
  const format = useFormat()
  const { data: plans = [] } = useQuery(plansQuery(goalId))
  const amounts = useUnderWay(goalId).flatMap(item =>
    item.kind === 'bank_order' ? format.money(item.amountCzk) : []
  )
  const warnings = [
    amounts.length > 0 &&
      t('expected.bankOrder', { amounts: amounts.join(' + ') }),
    plans.some(plan => plan.method === 'standing_order') &&
      t('expected.standingOrder'),
  ].filter(Boolean)
  if (warnings.length === 0) return null
  return (
    <Banner
      tone="warning"
      icon="bank"
      message={[...warnings, t('expected.tooLate')].join(' ')}
    />
  )
}
