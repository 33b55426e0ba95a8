/** A mailed link opens the web app, also on a phone. */
export const useLinkToken = (): string => ''
