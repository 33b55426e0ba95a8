import type { ReactElement } from 'react'

import { GoalBody } from '@/components/goals/detail/goal-body'
import type { ScreenProps } from '@/types/routes'

export default function GoalDetail({
  route,
}: ScreenProps<'GoalDetail'>): ReactElement {
  return <GoalBody {...route.params} />
}
