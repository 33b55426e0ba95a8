import { lazy, type ReactElement } from 'react'

import { Boundary } from '@/components/common/boundary'

import { SaverApp } from './saver-app'

const StaffConsole = lazy(() => import('./staff-console'))

export function Entry(): ReactElement {
  return /^\/admin(\/|$)/.test(window.location.pathname) ? (
    <Boundary fallback={null}>
      <StaffConsole />
    </Boundary>
  ) : (
    <SaverApp />
  )
}
