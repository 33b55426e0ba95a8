import type { ReactElement } from 'react'

import { OpenModel } from '@/components/staff/models/open-model'
import { useConsole } from '@/hooks/use-console'

export default function Model(): ReactElement {
  return <OpenModel id={useConsole().params.id!} />
}
