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
  {
    path: 'today',
    icon: 'calendar',
    label: () => i18n.t('staff:today.title'),
    load: () => import('@/screens/staff/today'),
  },
  // Queues
  // Clients and the market
  {
    path: 'settings',
    icon: 'sliders',
    label: () => i18n.t('staff:settings.title'),
    load: () => import('@/screens/staff/settings'),
  },
  {
    path: 'audit',
    icon: 'history',
    label: () => i18n.t('staff:audit.title'),
    load: () => import('@/screens/staff/audit'),
  },
]
