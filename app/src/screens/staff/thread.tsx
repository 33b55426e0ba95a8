import type { ReactElement } from 'react'

import { ClientThread } from '@/components/staff/help/client-thread'
import { useConsole } from '@/hooks/use-console'

export default function Thread(): ReactElement {
  return <ClientThread id={useConsole().params.id!} />
}
