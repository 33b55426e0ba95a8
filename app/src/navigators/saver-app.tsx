import {
  getFocusedRouteNameFromRoute,
  type NavigationState,
} from '@react-navigation/native'
import { createStackNavigator } from '@react-navigation/stack'
import {
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useMemo,
  useState,
} from 'react'
import styled from 'styled-components/native'

import { Boundary, screenLayout } from '@/components/common/boundary'
import { deferred } from '@/components/common/deferred'
import { NavigationRoot } from '@/components/frame/navigation-root'
import { SideNavigation } from '@/components/frame/side-navigation'
import { GuestPanel } from '@/components/home/guest-panel'
import { useSignedIn } from '@/hooks/use-store'
import { useWide } from '@/hooks/use-wide'
import { historyEra } from '@/lib/device/history'
import Welcome from '@/screens/home/welcome'

import { useDestinations } from './destinations'
import { linkingFor, useHeldLink } from './linking'
import { stackScreens } from './screens'
import { Tabs } from './tabs'

const Stack = createStackNavigator()

const Companions = deferred(() => import('./companions'))
/** Lets the first screen draw before their scripts are fetched. */
const COMPANIONS_AFTER_MS = 100

/** Keeps the side navigation in view on every screen of a wide window. */
function Frame({
  state,
  children,
}: PropsWithChildren<{ state: NavigationState }>): ReactElement {
  const wide = useWide()
  const tabs = state.routes.find(route => route.name === 'Tabs')
  const destinations = useDestinations(
    tabs && (getFocusedRouteNameFromRoute(tabs) ?? 'Home')
  )
  useHeldLink(tabs !== undefined)
  const [drawn, setDrawn] = useState(false)
  useEffect(() => {
    const timer = setTimeout(() => setDrawn(true), COMPANIONS_AFTER_MS)
    return () => clearTimeout(timer)
  }, [])
  return (
    <Beside>
      {tabs && wide && <SideNavigation destinations={destinations} />}
      {!tabs && wide && state.routes[state.index]?.name !== 'Welcome' && (
        <GuestPanel />
      )}
      <Main role="main">{children}</Main>
      {tabs && drawn && (
        <Boundary fallback={null} frame={Unseen}>
          <Companions />
        </Boundary>
      )}
    </Beside>
  )
}

export function SaverApp(): ReactElement {
  const signedIn = useSignedIn()
  const linking = useMemo(() => linkingFor(signedIn), [signedIn])
  const closedTo = signedIn ? 'guest' : 'client'

  return (
    <NavigationRoot key={historyEra()} linking={linking}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, cardStyle: { flex: 1 } }}
        screenLayout={screenLayout}
        layout={({ state, children }) => (
          <Frame state={state}>{children}</Frame>
        )}
      >
        {signedIn ? (
          <Stack.Screen name="Tabs" component={Tabs} />
        ) : (
          <Stack.Screen name="Welcome" component={Welcome} />
        )}
        {stackScreens
          .filter(({ access }) => access !== closedTo)
          .map(({ name, component }) => (
            <Stack.Screen
              key={name}
              name={name}
              navigationKey={closedTo}
              component={component}
            />
          ))}
      </Stack.Navigator>
    </NavigationRoot>
  )
}

const Beside = styled.View`
  flex: 1;
  flex-direction: row;
`

/** A failure to load stays out of sight, and is retried on reconnecting. */
const Unseen = styled.View`
  display: none;
`

const Main = styled.View`
  flex: 1;
`
