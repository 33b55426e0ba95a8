import type { ReactElement } from 'react'

import { ClientFile } from '@/components/staff/clients/client-file'
import { useConsole } from '@/hooks/use-console'

export default function Client(): ReactElement {
  return <ClientFile id={useConsole().params.id!} />
}
