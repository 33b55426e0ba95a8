import type { ReactElement } from 'react'

import { DipFileBody } from '@/components/dip/dip-file-body'
import type { ScreenProps } from '@/types/routes'

export default function DipFile({
  route,
}: ScreenProps<'DipFile'>): ReactElement {
  return <DipFileBody id={route.params.id} />
}
