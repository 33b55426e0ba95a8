import { NavigationContext } from '@react-navigation/native'
import { use, useCallback, useSyncExternalStore } from 'react'

/** Whether the caller's screen is the one on show. What belongs to no screen always is. */
export function useInFront(): boolean {
  const screen = use(NavigationContext)
  const watch = useCallback(
    (changed: () => void) => {
      const stops = (['focus', 'blur'] as const).map(event =>
        screen?.addListener(event, changed)
      )
      return () => stops.forEach(stop => stop?.())
    },
    [screen]
  )
  return useSyncExternalStore(watch, () => screen?.isFocused() ?? true)
}
