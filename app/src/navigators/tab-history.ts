import {
  type NavigationAction,
  type ParamListBase,
  type Router,
  type TabNavigationState,
} from '@react-navigation/native'

import { isStepInTab } from '@/hooks/use-go'

type TabRouter<Action extends NavigationAction> = Router<
  TabNavigationState<ParamListBase>,
  Action
>

/** Tabs remember only a change of tab. This adds steps inside one, which Back then undoes. */
export function withStepsInTabs<Action extends NavigationAction>(
  router: TabRouter<Action>
): Partial<TabRouter<Action>> {
  return {
    getStateForAction(state, action, options) {
      const next = router.getStateForAction(state, action, options)
      if (next?.stale !== false || !isStepInTab(action)) return next
      const { key, params } = state.routes[state.index]!
      const before = { type: 'route', key, params } as const
      return {
        ...next,
        history: [...next.history.slice(0, -1), before, next.history.at(-1)!],
      }
    },
  }
}
