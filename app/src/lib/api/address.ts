declare const process: { env: { EXPO_PUBLIC_API_URL?: string } }

/** The server's root, without `/api`. It is fixed when the app is built. */
export const SERVER_URL: string = (
  process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:4000'
).replace(/\/+$/, '')
