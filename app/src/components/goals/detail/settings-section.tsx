import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { GoalDetail } from '@autoinvest/contract/goals'

import { Column, Divider } from '@/components/common/layout'
import { DetailRow } from '@/components/common/rows'
import { Section } from '@/components/common/section'
import { useGoalFacts } from '@/hooks/use-goal-facts'
import { wishOf } from '@/lib/utils/goal-draft'

import { DeleteGoalRow } from './delete-goal-row'

export function SettingsSection({ goal }: { goal: GoalDetail }): ReactElement {
  const { t } = useTranslation('goals')
  const [, ...facts] = useGoalFacts()({ ...goal, ...wishOf(goal) })
  return (
    <Section title={t('detail.settings')} gap="sm">
      <Column gap="none">
        {facts.map(([label, value]) => (
          <DetailRow key={label} label={label} value={value} />
        ))}
      </Column>
      <Divider />
      <DeleteGoalRow goal={goal} />
    </Section>
  )
}
