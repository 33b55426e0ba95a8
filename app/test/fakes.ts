/** The state of the faked phone, which tests read and change. */
export const phone = {
  online: true,
  keychain: new Map<string, string>(),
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

export const secureStore = {
  getItemAsync: async (key: string) => phone.keychain.get(key) ?? null,
  setItemAsync: async (key: string, value: string) =>
    void phone.keychain.set(key, value),
  deleteItemAsync: async (key: string) => void phone.keychain.delete(key),
}
