import {
  CommonActions,
  type NavigationAction,
  StackActions,
  useNavigation,
} from '@react-navigation/native'
import { useMemo } from 'react'

import type { ScreenParams, TabParams } from '@/types/routes'

export const TABS: (keyof TabParams)[] = ['Home', 'Activity', 'Settings']

type Open = <Name extends keyof ScreenParams>(
  ...target: undefined extends ScreenParams[Name]
    ? [name: Name, params?: ScreenParams[Name]]
    : [name: Name, params: ScreenParams[Name]]
) => void

export interface Go {
  /** Opens a screen. Opening a tab closes the screens above the tabs. */
  to: Open
  /** Opens a screen in place of this one, so Back skips this one. */
  replace: Open
  /** Returns to that screen if it is open below, or else replaces this one. */
  backTo: Open
  back: () => void
  /** Opens a tab because the saver chose it, which a half-filled form may question. */
  byMenu: (tab: keyof TabParams) => void
}

/** The header's, the phone's or the browser's Back, as opposed to moving on. */
export const isGoingBack = (action: NavigationAction): boolean =>
  ['GO_BACK', 'POP', 'RESET'].includes(action.type)

export const isByMenu = (action: NavigationAction): boolean =>
  'byMenu' in action

/** Changes a tab's params as a step that Back undoes, such as opening a sheet. */
export const stepInTab = (params: object): NavigationAction =>
  Object.assign(CommonActions.setParams(params), { stepInTab: true })

export const isStepInTab = (action: NavigationAction): boolean =>
  'stepInTab' in action

const toTab = (screen: string, params?: object): NavigationAction =>
  StackActions.popTo('Tabs', { screen, params })

export function useGo(): Go {
  const navigation = useNavigation()
  return useMemo(() => {
    const opener =
      (action: (name: string, params?: object) => NavigationAction): Open =>
      (...[name, params]) =>
        navigation.dispatch(
          TABS.some(tab => tab === name)
            ? toTab(name, params)
            : action(name, params)
        )
    return {
      to: opener(CommonActions.navigate),
      replace: opener(StackActions.replace),
      backTo: opener(StackActions.popTo),
      back: () => navigation.goBack(),
      byMenu: tab =>
        navigation.dispatch(Object.assign(toTab(tab), { byMenu: true })),
    }
  }, [navigation])
}
