import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import { type ReactElement, useEffect } from 'react'
import { Platform } from 'react-native'

import { screenLayout } from '@/components/common/boundary'
import { TabBar } from '@/components/frame/tab-bar'
import { useWide } from '@/hooks/use-wide'
import { prepareOfflineStart } from '@/lib/device/offline-start'
import Home from '@/screens/home/dashboard'

import { useDestinations } from './destinations'
import { preloadScreens, tabScreens } from './screens'
import { withStepsInTabs } from './tab-history'

const Tab = createBottomTabNavigator()

/** Lets the dashboard draw and load before anything else is fetched. */
const PRELOAD_AFTER_MS = 2500

function BottomBar({ current }: { current?: string }): ReactElement | null {
  const destinations = useDestinations(current)
  return useWide() ? null : <TabBar destinations={destinations} />
}

export function Tabs(): ReactElement {
  useEffect(() => {
    prepareOfflineStart()
    if (Platform.OS !== 'web') return
    const timer = setTimeout(() => void preloadScreens(), PRELOAD_AFTER_MS)
    return () => clearTimeout(timer)
  }, [])

  return (
    <Tab.Navigator
      backBehavior="fullHistory"
      UNSTABLE_router={withStepsInTabs}
      screenOptions={{ headerShown: false }}
      screenLayout={screenLayout}
      tabBar={({ state }) => (
        <BottomBar current={state.routes[state.index]?.name} />
      )}
    >
      <Tab.Screen name="Home" component={Home} />
      {tabScreens.map(({ name, component }) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  )
}
