import { useTranslation } from 'react-i18next'

import type { Choice } from '@/hooks/data/use-proposal'
import { useFormat } from '@/hooks/use-format'
import { useGoalWords } from '@/hooks/use-goal-words'

export type Facts = (
  goal: Omit<Choice, 'initial' | 'expected' | 'monthly'> & { name: string }
) => [label: string, value: string][]

/** A goal's choices in words, always in the same order, with its name first. */
export function useGoalFacts(): Facts {
  const { t } = useTranslation('goals')
  const format = useFormat()
  const words = useGoalWords()
  const none = t('summary.none')
  const state = (on: boolean): string => t(on ? 'summary.on' : 'summary.off')
  return goal => [
    [t('summary.name'), goal.name],
    [t('summary.purpose'), t(`type.${goal.type}.name`)],
    [
      t('summary.targetAmount'),
      goal.targetAmount ? words.crowns(goal.targetAmount) : none,
    ],
    [
      t('summary.targetDate'),
      goal.targetDate ? format.day(goal.targetDate) : none,
    ],
    [t('summary.riskLevel'), words.level(goal.riskLevel)],
    [t('crowns.name'), format.percent(goal.crownTenths / 10)],
    [t('summary.family'), t(`family.${goal.family}.name`)],
    [t('switches.brake.name'), state(goal.brake)],
    [t('switches.landing.name'), state(goal.landing)],
  ]
}
