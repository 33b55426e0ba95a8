export type Mode = 'production' | 'sandbox'

export interface Keys {
  /** Signs access tokens. */
  token: Uint8Array
  /** Encrypt identity numbers, by key id. The first one encrypts new data. */
  data: ReadonlyMap<string, Uint8Array>
}

export interface Dealer {
  name: string
  address: string
  companyId: string
  /** For About us, and the last two for the foot of each mail. */
  licence?: string
  email?: string
  phone?: string
  /** The account that savers pay into and are paid from. */
  iban: string
  /** The dealer's own account, which fees are swept to. */
  ownIban?: string
}

/** A card or pay-later checkout that the operator runs. */
export interface Checkout {
  url: string
  /** Signs what we send to it and what it sends back. */
  secret: string
}

export interface Config {
  mode: Mode
  /** Where savers reach the app, with no trailing slash. */
  publicUrl: string
  keys: Keys
  dealer: Dealer
  /** A method without a checkout is not offered. */
  checkouts: { card?: Checkout; pay_later?: Checkout }
  /** Null in the sandbox, where mail stays in the outbox. */
  mail: { smtpUrl: string; from: string } | null
}

/** What is sent there never leaves the machine, so it needs no TLS. */
export const isLoopback = ({ hostname }: URL): boolean =>
  ['localhost', '127.0.0.1', '[::1]'].includes(hostname)
