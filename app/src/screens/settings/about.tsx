import type { ReactElement } from 'react'

import { AboutBody } from '@/components/documents/about-body'

export default function About(): ReactElement {
  return <AboutBody />
}
