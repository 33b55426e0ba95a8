import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { Plan } from '@autoinvest/core/advice/plan'

import { Column, Row } from '@/components/common/layout'
import { Text } from '@/components/common/text'
import { useFormat } from '@/hooks/use-format'
import { useGoalWords } from '@/hooks/use-goal-words'

import { firstYearCost } from './cost-section'

/** Stands over the Save button, so that nobody saves without seeing the risk and the cost. */
export function Glance({ plan }: { plan: Plan }): ReactElement {
  const { t } = useTranslation('goals')
  const format = useFormat()
  const words = useGoalWords()
  const figures = {
    shares: format.percent(plan.parts.equity / 100),
    badYear: format.percent(-plan.badYearShare, { places: 0 }),
    cost: words.crowns(firstYearCost(plan)),
  }
  return (
    <Row gap="sm" align="flex-end">
      {(['shares', 'badYear', 'cost'] as const).map(name => (
        <Column key={name} gap="none" grow>
          <Text variant="caption" color="secondary" align="center">
            {t(`glance.${name}`)}
          </Text>
          <Text variant="strong" align="center">
            {figures[name]}
          </Text>
        </Column>
      ))}
    </Row>
  )
}
