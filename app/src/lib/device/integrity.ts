import JailMonkey from 'jail-monkey'

export function isRooted(): boolean {
  try {
    return JailMonkey.isJailBroken()
  } catch {
    // Expo Go lacks the native module. A release build without it fails safe.
    return !__DEV__
  }
}
