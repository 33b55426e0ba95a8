import {
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
  useNavigation,
} from '@react-navigation/native'
import { useEffect } from 'react'

import type { StackParams } from '@/types/routes'

import { type Screen, stackScreens, tabScreens } from './screens'

type Linking = LinkingOptions<StackParams>

const pathsOf = (list: Screen[]): Record<string, string> =>
  Object.fromEntries(list.map(({ name, path }) => [name, path]))

/** An opened link has the first screen below it, so Back has somewhere to go. */
const configFor = (signedIn: boolean): Linking['config'] => ({
  initialRouteName: signedIn ? 'Tabs' : 'Welcome',
  screens: {
    Welcome: signedIn ? 'welcome' : '',
    Tabs: { screens: { Home: signedIn ? '' : 'home', ...pathsOf(tabScreens) } },
    ...pathsOf(stackScreens),
  },
})

const needsSignIn = (name: string): boolean =>
  name === 'Tabs' ||
  stackScreens.some(
    screen => screen.name === name && screen.access === 'client'
  )

/** The screens that a client's link opens, over the tab that they belong to. */
function clientState(path: string): ReturnType<typeof getStateFromPath> {
  const state = getStateFromPath(path, configFor(true))
  const opened = state?.routes[1]
  const tab = stackScreens.find(({ name }) => name === opened?.name)?.tab
  if (!opened || !tab) return state
  const tabs = { name: 'Tabs', state: { routes: [{ name: tab }] } }
  return { index: 1, routes: [tabs, opened] }
}

let heldPath: string | null = null

/** Web addresses and phone links. A guest's link to a client's screen waits. */
export const linkingFor = (signedIn: boolean): Linking => ({
  prefixes: ['autoinvest://'],
  config: configFor(signedIn),
  getStateFromPath: (path, config) => {
    if (signedIn) return clientState(path)
    const state = getStateFromPath(path, config)
    if (!state?.routes.some(({ name }) => needsSignIn(name))) return state
    heldPath = path
    return { routes: [{ name: 'Welcome' }, { name: 'SignIn' }] }
  },
  // An e-mail address stays out of the browser's history.
  getPathFromState: (state, config) =>
    getPathFromState(state, config).replace(/\?email=.*/, ''),
})

/** Opens the link that had to wait, once the client's screens exist. */
export function useHeldLink(ready: boolean): void {
  const navigation = useNavigation()
  useEffect(() => {
    if (!ready || !heldPath) return
    const state = clientState(heldPath)
    heldPath = null
    navigation.dispatch({ type: 'RESET', payload: state })
  }, [ready, navigation])
}
