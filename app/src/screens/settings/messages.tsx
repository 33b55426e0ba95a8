import type { ReactElement } from 'react'

import { MessagesBody } from '@/components/help/messages-body'

export default function Messages(): ReactElement {
  return <MessagesBody />
}
