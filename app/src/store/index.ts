import AsyncStorage from '@react-native-async-storage/async-storage'
import { combineSlices, configureStore } from '@reduxjs/toolkit'
import { createMigrate, persistReducer, persistStore } from 'redux-persist'

import { migrations, STORED_VERSION } from './migrations'
import { sharedChoices } from './shared-choices'
import { account } from './slices/account'
import { checkouts } from './slices/checkouts'
import { dashboard } from './slices/dashboard'
import { language } from './slices/language'
import { planned } from './slices/planned'
import { preferences } from './slices/preferences'
import { session } from './slices/session'

const reducer = combineSlices(
  account,
  checkouts,
  dashboard,
  language,
  planned,
  preferences,
  session
)

export type AppState = ReturnType<typeof reducer>

/** What survives a restart. Tokens never enter the store. */
const STORED: (keyof AppState)[] = [
  'account',
  'checkouts',
  'dashboard',
  'language',
  'planned',
  'preferences',
  'session',
]

export const store = configureStore({
  reducer: persistReducer(
    {
      key: 'autoinvest',
      version: STORED_VERSION,
      storage: AsyncStorage,
      whitelist: STORED,
      migrate: createMigrate(migrations),
      timeout: 0,
    },
    reducer
  ),
  // redux-persist's own actions carry functions.
  middleware: defaults =>
    defaults({ serializableCheck: false }).concat(sharedChoices),
})

let onRestored: () => void
export const restored = new Promise<void>(resolve => {
  onRestored = resolve
})
export const persistor = persistStore(store, null, () => onRestored())
