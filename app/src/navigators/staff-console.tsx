import {
  type LinkingOptions,
  type NavigationAction,
  type NavigationState,
  type ParamListBase,
  StackActions,
  useIsFocused,
  usePreventRemoveContext,
} from '@react-navigation/native'
import { createStackNavigator } from '@react-navigation/stack'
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
import { ProposedDialog } from '@/components/staff/proposals/proposed-dialog'
import { itemRoute, listRoute } from '@/hooks/use-console'
import { useMay } from '@/hooks/use-may'
import {
  resumeStaffSession,
  staffEmail,
  watchStaffSession,
} from '@/lib/api/staff'
import { addStaffTexts } from '@/lib/lang/staff'
import StaffSignIn from '@/screens/staff/sign-in'

import { STAFF_PAGES, type StaffPage } from './staff-pages'

addStaffTexts()

const Stack = createStackNavigator()
const BARE = { headerShown: false, cardStyle: { flex: 1 } }

const linking: LinkingOptions<ParamListBase> = {
  prefixes: [],
  config: {
    path: 'admin',
    screens: Object.fromEntries(
      STAFF_PAGES.map(({ path, loadItem }) => [
        path,
        {
          path,
          initialRouteName: listRoute(path),
          screens: {
            [listRoute(path)]: '',
            ...(loadItem && { [itemRoute(path)]: ':id' }),
          },
        },
      ])
    ),
  } as LinkingOptions<ParamListBase>['config'],
}

/** A page that was left is dropped, so it reads its queue afresh on return. */
function WhileOpen(page: PropsWithChildren): ReactNode {
  return useIsFocused() && screenLayout(page)
}

function stackOf({ path, load, loadItem }: StaffPage): () => ReactElement {
  const [List, Item] = [lazy(load), loadItem && lazy(loadItem)]
  return function PageStack() {
    return (
      <Stack.Navigator
        screenOptions={BARE}
        screenLayout={({ children }) => <WhileOpen>{children}</WhileOpen>}
      >
        <Stack.Screen name={listRoute(path)} component={List} />
        {Item && <Stack.Screen name={itemRoute(path)} component={Item} />}
      </Stack.Navigator>
    )
  }
}

const pages = STAFF_PAGES.map(page => (
  <Stack.Screen key={page.path} name={page.path} component={stackOf(page)} />
))

interface FrameProps extends PropsWithChildren {
  state: NavigationState
  dispatch: (action: NavigationAction) => void
}

function Frame({ state, dispatch, children }: FrameProps): ReactElement {
  // Draws the labels again when the language changes.
  useTranslation()
  const may = useMay()
  const offered = STAFF_PAGES.filter(({ does }) => !does || may(does))
  const open = state.routes[state.index]!
  const { preventedRoutes } = usePreventRemoveContext()

  function choose(path: string): void {
    // Only a page that is being removed gets to ask about its draft.
    if (preventedRoutes[open.key]?.preventRemove)
      dispatch(Object.assign(StackActions.replace(path), { byMenu: true }))
    else dispatch(StackActions.push(path))
  }

  return (
    <ConsoleFrame
      links={offered.map(({ path, icon, label, queues }) => ({
        icon,
        queues,
        label: label(),
        current: path === open.name,
        onPress: () => choose(path),
      }))}
    >
      {children}
      <ProposedDialog
        onOpen={id =>
          dispatch(
            StackActions.push('proposals', {
              screen: itemRoute('proposals'),
              params: { id },
            })
          )
        }
      />
    </ConsoleFrame>
  )
}

function SignedIn(): ReactElement {
  return (
    <NavigationRoot linking={linking}>
      <Stack.Navigator
        screenOptions={BARE}
        layout={({ state, navigation, children }) => (
          <Frame state={state} dispatch={navigation.dispatch}>
            {children}
          </Frame>
        )}
      >
        {pages}
      </Stack.Navigator>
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
