import { useTranslation } from 'react-i18next'

import { roughly } from '@autoinvest/core/advice/fixes'
import { estimated } from '@autoinvest/core/advice/goal'

import { useFormat } from './use-format'

export type Level = 1 | 2 | 3 | 4 | 5

export interface GoalWords {
  /** Plain crowns, to the crown. */
  crowns: (amount: number) => string
  /** An estimate, to three digits. */
  about: (amount: number) => string
  duration: (months: number) => string
  level: (level: number) => string
}

export function useGoalWords(): GoalWords {
  const { t } = useTranslation('goals')
  const format = useFormat()
  const crowns = (amount: number): string => format.money(estimated(amount))
  return {
    crowns,
    about: amount => crowns(amount < 100 ? amount : roughly(amount)),
    duration: exact => {
      const total = Math.round(exact)
      const years = t('years', { count: Math.floor(total / 12) })
      const months = t('months', { count: total % 12 })
      if (exact < 0.9) return t('underAMonth')
      if (total < 12) return months
      return total % 12 === 0 ? years : t('yearsAndMonths', { years, months })
    },
    level: level => t(`level.${level as Level}`),
  }
}
