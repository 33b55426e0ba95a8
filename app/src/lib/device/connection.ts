import NetInfo from '@react-native-community/netinfo'
import { focusManager, onlineManager } from '@tanstack/react-query'
import { AppState } from 'react-native'

import { SERVER_URL } from '@/lib/api/address'

/** Tells the query client when the phone is online and the app is in front. */
export function watchConnection(): void {
  // Left alone, NetInfo would probe a third party's address.
  NetInfo.configure({
    reachabilityUrl: `${SERVER_URL}/api/health`,
    reachabilityTest: async response => response.status === 200,
  })
  onlineManager.setEventListener(setOnline =>
    NetInfo.addEventListener(state => setOnline(state.isConnected !== false))
  )
  focusManager.setEventListener(setFocused => {
    const watch = AppState.addEventListener('change', state =>
      setFocused(state === 'active')
    )
    return () => watch.remove()
  })
}
