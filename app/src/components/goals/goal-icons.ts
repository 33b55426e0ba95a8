import type { GoalType } from '@autoinvest/core/advice/goal'

import type { IconName } from '@/components/common/icon'

export const GOAL_ICONS: Record<GoalType, IconName> = {
  reserve: 'umbrella',
  house: 'home',
  retirement: 'palm',
  other: 'star',
}
