/** The web has passkeys instead. */
export const biometrics = {
  supported: false,
  available: async (): Promise<boolean> => false,
  store: async (_token: string, _prompt: string): Promise<void> => {},
  release: async (_prompt: string): Promise<string | null> => null,
  remove: async (): Promise<void> => {},
}
