import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import { type LinkingOptions, useIsFocused } from '@react-navigation/native'
import {
  lazy,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  useEffect,
  useState,
  useSyncExternalStore,
} from 'react'
import { useTranslation } from 'react-i18next'

import { screenLayout } from '@/components/common/boundary'
import { NavigationRoot } from '@/components/frame/navigation-root'
import { ConsoleFrame } from '@/components/staff/console-frame'
import {
  resumeStaffSession,
  staffEmail,
  watchStaffSession,
} from '@/lib/api/staff'
import { addStaffTexts } from '@/lib/lang/staff'
import StaffSignIn from '@/screens/staff/sign-in'

import { STAFF_PAGES } from './staff-pages'

addStaffTexts()

const Pages = createBottomTabNavigator()

const screens = STAFF_PAGES.map(({ path, load }) => (
  <Pages.Screen key={path} name={path} component={lazy(load)} />
))

const linking: LinkingOptions<Record<string, undefined>> = {
  prefixes: [],
  config: {
    path: 'admin',
    screens: Object.fromEntries(STAFF_PAGES.map(({ path }) => [path, path])),
  },
}

/** A page that was left is dropped, so it reads its queue afresh on return. */
function WhileOpen(page: PropsWithChildren): ReactNode {
  return useIsFocused() && screenLayout(page)
}

function SignedIn(): ReactElement {
  // Draws the labels again when the language changes.
  useTranslation()
  return (
    <NavigationRoot linking={linking}>
      <Pages.Navigator
        backBehavior="fullHistory"
        tabBar={() => null}
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <WhileOpen>{children}</WhileOpen>}
        layout={({ state, navigation, children }) => (
          <ConsoleFrame
            links={STAFF_PAGES.map(({ path, icon, label, queues }, index) => ({
              icon,
              queues,
              label: label(),
              current: index === state.index,
              onPress: () => navigation.navigate(path),
            }))}
          >
            {children}
          </ConsoleFrame>
        )}
      >
        {screens}
      </Pages.Navigator>
    </NavigationRoot>
  )
}

export default function StaffConsole(): ReactNode {
  const email = useSyncExternalStore(watchStaffSession, staffEmail)
  const [asked, setAsked] = useState(false)
  useEffect(() => {
    const settle = (): void => setAsked(true)
    resumeStaffSession().then(settle, settle)
  }, [])
  if (!asked) return null
  return email ? <SignedIn /> : <StaffSignIn />
}
