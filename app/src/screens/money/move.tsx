import type { ReactElement } from 'react'

import { MoveBody } from '@/components/moves/move-body'
import type { ScreenProps } from '@/types/routes'

export default function Move({ route }: ScreenProps<'Move'>): ReactElement {
  return <MoveBody key={JSON.stringify(route.params)} {...route.params} />
}
