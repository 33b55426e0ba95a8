import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { screenLayout } from '@/components/common/boundary'
import type { IconName } from '@/components/common/icon'
import type { Destination } from '@/components/frame/side-navigation'
import { TabBar } from '@/components/frame/tab-bar'
import { TABS, useGo } from '@/hooks/use-go'
import { useWide } from '@/hooks/use-wide'
import type { TabParams } from '@/types/routes'

import { firstScreens } from './routes'
import { tabScreens } from './screens'

const Tab = createBottomTabNavigator()

const ICONS: Record<keyof TabParams, IconName> = {
  Home: 'home',
  Activity: 'list',
  Settings: 'settings',
}

export function useDestinations(current: string | undefined): Destination[] {
  const { t } = useTranslation()
  const go = useGo()
  return TABS.map(tab => ({
    label: t(`tabs.${tab}`),
    icon: ICONS[tab],
    current: tab === current,
    onPress: () => go.to(tab),
  }))
}

function BottomBar({ current }: { current?: string }): ReactElement | null {
  const destinations = useDestinations(current)
  return useWide() ? null : <TabBar destinations={destinations} />
}

export function Tabs(): ReactElement {
  return (
    <Tab.Navigator
      backBehavior="fullHistory"
      screenOptions={{ headerShown: false }}
      screenLayout={screenLayout}
      tabBar={({ state }) => (
        <BottomBar current={state.routes[state.index]?.name} />
      )}
    >
      <Tab.Screen name="Home" component={firstScreens.Home} />
      {tabScreens.map(({ name, component }) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  )
}
