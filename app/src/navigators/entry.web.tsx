import type { ReactElement } from 'react'

import { Boundary } from '@/components/common/boundary'
import { deferred } from '@/components/common/deferred'

import { SaverApp } from './saver-app'

const StaffConsole = deferred(() => import('./staff-console'))

export function Entry(): ReactElement {
  return /^\/admin(\/|$)/.test(window.location.pathname) ? (
    <Boundary fallback={null}>
      <StaffConsole />
    </Boundary>
  ) : (
    <SaverApp />
  )
}
