import * as SecureStore from 'expo-secure-store'

const KEY = 'refresh-token'
const OPTIONS = {
  keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
}

/** Where the refresh token waits between launches. */
export const tokenVault = {
  /** Whether the token travels in a cookie that the app cannot see. */
  usesCookie: false,
  read: (): Promise<string | null> => SecureStore.getItemAsync(KEY, OPTIONS),
  write: (token: string | null): Promise<void> =>
    token
      ? SecureStore.setItemAsync(KEY, token, OPTIONS)
      : SecureStore.deleteItemAsync(KEY, OPTIONS),
}
