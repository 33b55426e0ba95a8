import type { ReactElement } from 'react'

import { StatementBody } from '@/components/activity/statement-body'
import type { ScreenProps } from '@/types/routes'

export default function Statement({
  route,
}: ScreenProps<'Statement'>): ReactElement {
  return <StatementBody month={route.params.month} />
}
