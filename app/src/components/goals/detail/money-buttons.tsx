import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { Goal } from '@autoinvest/contract/goals'

import { Button } from '@/components/common/button'
import { Row } from '@/components/common/layout'
import { useGo } from '@/hooks/use-go'

export function MoneyButtons({ goal }: { goal: Goal }): ReactElement {
  const { t } = useTranslation('goals')
  const go = useGo()
  const params = { goalId: goal.id }
  return (
    <Row>
      <Button
        label={t('detail.withdraw')}
        variant="quiet"
        grow
        needsNetwork
        disabled={Number(goal.availableCzk) === 0}
        onPress={() => go.to('Withdraw', params)}
      />
      <Button
        label={t('detail.invest')}
        grow
        needsNetwork
        onPress={() => go.to('Invest', params)}
      />
    </Row>
  )
}
