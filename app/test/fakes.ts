/** The state of the faked phone, which tests read and change. */
export const phone = {
  online: true,
  keychain: new Map<string, string>(),
  /** Keys of the keychain that need biometrics. */
  guarded: new Set<string>(),
  enrolled: true,
  /** Face ID is not allowed for the app, which iOS reports as no sensor. */
  denied: false,
  cancelsPrompt: false,
  prompts: [] as string[],
  rooted: false,
  notifications: [] as { title: string; body: string }[],
}

const watchers = new Set<(state: object) => void>()

export function setOnline(online: boolean) {
  phone.online = online
  watchers.forEach(watcher => watcher({ isConnected: online }))
}

export const netInfo = {
  configure: () => {},
  addEventListener(watcher: (state: object) => void) {
    watchers.add(watcher)
    watcher({ isConnected: phone.online })
    return () => watchers.delete(watcher)
  },
}

/** As on a real phone, it destroys every key that needs biometrics. */
export function enrolNewFinger() {
  phone.guarded.forEach(key => phone.keychain.delete(key))
}

export const secureStore = {
  canUseBiometricAuthentication: () => phone.enrolled && !phone.denied,
  async getItemAsync(key: string, options?) {
    if (phone.guarded.has(key) && phone.keychain.has(key)) {
      phone.prompts.push(options.authenticationPrompt)
      if (phone.cancelsPrompt) throw new Error('User canceled')
    }
    return phone.keychain.get(key) ?? null
  },
  async setItemAsync(key: string, value: string, options?) {
    phone.keychain.set(key, value)
    if (options?.requireAuthentication) phone.guarded.add(key)
  },
  deleteItemAsync: async (key: string) => void phone.keychain.delete(key),
}

export const sensors = {
  hasHardwareAsync: async () => !phone.denied,
  isEnrolledAsync: async () => phone.enrolled && !phone.denied,
}

export const jailMonkey = { isJailBroken: () => phone.rooted }

export const notifications = {
  AndroidImportance: {},
  setNotificationHandler: () => {},
  setNotificationChannelAsync: async () => {},
  getPermissionsAsync: async () => ({ granted: true }),
  requestPermissionsAsync: async () => ({ granted: true }),
  scheduleNotificationAsync: async ({ content }) =>
    void phone.notifications.push(content),
  addNotificationResponseReceivedListener: () => ({ remove: () => {} }),
  dismissAllNotificationsAsync: async () => void (phone.notifications = []),
}
