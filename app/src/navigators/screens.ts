import type { ComponentType } from 'react'

import { type Deferred, deferred } from '@/components/common/deferred'
import { TABS } from '@/hooks/use-go'
import type { RouteEntry } from '@/types/routes'

import { routes } from './routes'

export interface Screen {
  name: string
  path: string
  access: NonNullable<RouteEntry<never>['access']>
  tab?: string
  component: Deferred<object>
}

const screens = Object.entries(routes).map(
  ([name, { path, access = 'client', tab, load }]): Screen => ({
    name,
    path,
    access,
    tab,
    // Each route list has checked its screens' props against their params.
    component: deferred(load as () => Promise<{ default: ComponentType }>),
  })
)

const isTab = ({ name }: Screen): boolean => TABS.some(tab => tab === name)

export const tabScreens = screens.filter(isTab)
export const stackScreens = screens.filter(screen => !isTab(screen))

/** Fetches the screens one by one, so that they open at once, also offline. */
export async function preloadScreens(): Promise<void> {
  for (const { component } of [...tabScreens, ...stackScreens]) {
    await component.preload()
  }
}
