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
}

/** The header's, the phone's or the browser's Back, as opposed to moving on. */
export const isGoingBack = (action: NavigationAction): boolean =>
  ['GO_BACK', 'POP', 'RESET'].includes(action.type)

export function useGo(): Go {
  const navigation = useNavigation()
  return useMemo(() => {
    const opener =
      (action: (name: string, params?: object) => NavigationAction): Open =>
      (...[name, params]) =>
        navigation.dispatch(
          TABS.some(tab => tab === name)
            ? StackActions.popTo('Tabs', { screen: name, params })
            : action(name, params)
        )
    return {
      to: opener(CommonActions.navigate),
      replace: opener(StackActions.replace),
      backTo: opener(StackActions.popTo),
      back: () => navigation.goBack(),
    }
  }, [navigation])
}
