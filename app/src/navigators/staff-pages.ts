import type { ComponentType } from 'react'

import type { IconName } from '@/components/common/icon'
import { i18n } from '@/lib/lang'

export interface StaffPage {
  /** Its address after `/admin/`, and its route's name. */
  path: string
  icon: IconName
  label: () => string
  /** The server's queues that it works through, counted beside its label. */
  queues?: string[]
  load: () => Promise<{ default: ComponentType }>
}

/** In the order of the navigation. The console opens on the first. */
export const STAFF_PAGES: StaffPage[] = [
  // Queues
  // Clients and the market
  {
    path: 'audit',
    icon: 'history',
    label: () => i18n.t('staff:audit.title'),
    load: () => import('@/screens/staff/audit'),
  },
]
