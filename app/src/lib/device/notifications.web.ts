/** The web has the list and the e-mail. */
export const notifications = {
  supported: false,
  allowed: async (): Promise<boolean> => false,
  ask: async (): Promise<boolean> => false,
  show: async (_title: string, _body: string): Promise<void> => {},
  onPress: (_listener: () => void) => (): void => {},
  clear: async (): Promise<void> => {},
}
