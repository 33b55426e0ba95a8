import { hasHardwareAsync, isEnrolledAsync } from 'expo-local-authentication'
import * as SecureStore from 'expo-secure-store'

const KEY = 'device-token'
const GUARDED = {
  // Keys that need biometrics cannot share a service with those that do not.
  keychainService: 'biometrics',
  requireAuthentication: true,
  keychainAccessible: SecureStore.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
}

const isEnrolled = async (): Promise<boolean> =>
  (await hasHardwareAsync()) && isEnrolledAsync()

/** A token that the phone releases only for a fingerprint or a face. */
export const biometrics = {
  supported: true,
  available: async (): Promise<boolean> =>
    (await isEnrolled()) && SecureStore.canUseBiometricAuthentication(),
  /** Android asks for the finger here too, and rejects on a cancel. */
  store: (token: string, authenticationPrompt: string): Promise<void> =>
    SecureStore.setItemAsync(KEY, token, { ...GUARDED, authenticationPrompt }),
  /**
   * Null once the enrolled fingers or faces have changed. Rejects on a cancel,
   * and while the sensor is denied or busy, when the token is still whole.
   */
  async release(authenticationPrompt: string): Promise<string | null> {
    if (!(await isEnrolled())) throw new Error('Biometrics are unavailable')
    return SecureStore.getItemAsync(KEY, { ...GUARDED, authenticationPrompt })
  },
  remove: (): Promise<void> => SecureStore.deleteItemAsync(KEY, GUARDED),
}
