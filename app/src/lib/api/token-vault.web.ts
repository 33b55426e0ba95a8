/** The browser keeps the refresh token in an HttpOnly cookie. */
export const tokenVault = {
  usesCookie: true,
  read: async (): Promise<string | null> => null,
  write: async (_token: string | null): Promise<void> => {},
}
