import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { Goal } from '@autoinvest/contract/goals'

import { Banner } from '@/components/common/banner'
import { Button } from '@/components/common/button'
import { useFormat } from '@/hooks/use-format'
import { useGo } from '@/hooks/use-go'
import { ALL } from '@/types/routes'

/** Says which standing orders the outlook has stopped counting. */
export function MissedOrders({ goal }: { goal: Goal }): ReactElement[] {
  const { t } = useTranslation('goals')
  const format = useFormat()
  const go = useGo()
  return goal.missedStandingOrders.map(({ planId, amountCzk, isShared }) => (
    <Banner
      key={planId}
      tone="warning"
      message={t('detail.missed', { amount: format.money(amountCzk) })}
    >
      <Button
        label={t('detail.seeOrder')}
        variant="link"
        compact
        onPress={() => go.to('Recurring', { goalId: isShared ? ALL : goal.id })}
      />
    </Banner>
  ))
}
