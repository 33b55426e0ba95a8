import type { ReactElement } from 'react'

import { FlowBody } from '@/components/goals/flow/flow-body'
import type { ScreenProps } from '@/types/routes'

export default function GoalFlow({
  route,
}: ScreenProps<'GoalFlow'>): ReactElement {
  return <FlowBody {...route.params} />
}
