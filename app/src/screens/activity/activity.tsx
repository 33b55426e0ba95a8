import type { ReactElement } from 'react'

import { ActivityBody } from '@/components/activity/activity-body'
import type { ScreenProps } from '@/types/routes'

export default function Activity({
  route,
}: ScreenProps<'Activity'>): ReactElement {
  return <ActivityBody params={route.params} />
}
