import { QueryClientProvider } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { Provider } from 'react-redux'

import { GestureRoot } from '@/components/frame/gestures'
import { Launch } from '@/components/frame/launch'
import { Themed } from '@/components/frame/themed'
import { queryClient } from '@/lib/queries/client'
import { Entry } from '@/navigators/entry'
import { store } from '@/store'

export function App(): ReactElement {
  return (
    <GestureRoot>
      <Provider store={store}>
        <QueryClientProvider client={queryClient}>
          <SafeAreaProvider>
            <Launch>
              <Themed>
                <Entry />
              </Themed>
            </Launch>
          </SafeAreaProvider>
        </QueryClientProvider>
      </Provider>
    </GestureRoot>
  )
}
