import { isIP } from 'node:net'

import { ibanOf } from '@autoinvest/contract/account-number'
import * as z from 'zod'

import { type Checkout, type Config, isLoopback } from '../config.ts'

export const KEY_BYTES = 32

const text = z.string()
const whole = (least: number, most: number): z.ZodType<number, string> =>
  text
    .regex(/^\d+$/)
    .transform(Number)
    .refine(value => value >= least && value <= most)

const key = z
  .base64url()
  .transform(encoded => Buffer.from(encoded, 'base64url'))
  .refine(bytes => bytes.length === KEY_BYTES)

const list = text.transform(items => items.split(',').map(item => item.trim()))

const keyRing = list
  .transform(items => items.map(item => item.split(':')))
  .pipe(z.array(z.tuple([text.regex(/^[\w-]{1,32}$/), key])))
  .refine(pairs => new Map(pairs).size === pairs.length)
  .transform(pairs => new Map<string, Uint8Array>(pairs))

const secureUrl = z
  .url({ protocol: /^https?$/, abort: true })
  .refine(url => /^https:/i.test(url) || isLoopback(new URL(url)))
const origin = secureUrl
  .transform(url => new URL(url))
  .refine(url => url.href === `${url.origin}/`)
  .transform(url => url.origin)

const proxies = list.pipe(
  z.array(
    z.union([
      z.enum(['loopback', 'linklocal', 'uniquelocal']),
      z.cidrv4(),
      z.cidrv6(),
      text.refine(isIP),
    ])
  )
)

const CHECKOUT_URL = [secureUrl.optional(), 'an https address'] as const
const CHECKOUT_SECRET = [
  text.min(32).optional(),
  'at least 32 characters',
] as const
const PER_MINUTE = 'a number of requests a minute'

/** Each setting's rule, and the words that tell an operator what it wants. */
const SETTINGS = {
  DATABASE_URL: [
    text.regex(/^postgres(ql)?:\/\//),
    'postgres://user:password@host/database',
  ],
  PUBLIC_URL: [origin, 'an https address with no path'],
  TOKEN_KEY: [key, 'as `autoinvest keys` prints it'],
  DATA_KEYS: [keyRing, 'as `autoinvest keys` prints it'],
  SMTP_URL: [
    z.url({ protocol: /^smtps?$/ }),
    'smtps://user:password@host or smtp://host:port',
  ],
  MAIL_FROM: [text.regex(/^[^\r\n@]+@[^\s@]+$/), 'an e-mail address'],
  DEALER_NAME: [text, "the dealer's registered name"],
  DEALER_ADDRESS: [text, "the dealer's registered address"],
  DEALER_ID: [text.regex(/^\d{8}$/), 'the eight digits of the IČO'],
  DEALER_LICENCE: [text.optional(), "the dealer's licence, in words"],
  DEALER_EMAIL: [z.email().optional(), 'an e-mail address'],
  DEALER_PHONE: [text.optional(), 'a phone number'],
  DEALER_IBAN: [
    text.transform(typed => ibanOf(typed)).pipe(text.startsWith('CZ')),
    'a Czech bank account with correct check digits',
  ],
  DEALER_OWN_IBAN: [
    text
      .transform(typed => ibanOf(typed))
      .pipe(text)
      .optional(),
    'a bank account with correct check digits',
  ],
  CARD_CHECKOUT_URL: CHECKOUT_URL,
  CARD_CHECKOUT_SECRET: CHECKOUT_SECRET,
  PAY_LATER_CHECKOUT_URL: CHECKOUT_URL,
  PAY_LATER_CHECKOUT_SECRET: CHECKOUT_SECRET,
  HOST: [text.default('127.0.0.1'), 'an address to listen on'],
  PORT: [whole(0, 65535).default(4000), 'a port number'],
  METRICS_HOST: [text.default('127.0.0.1'), 'an address to listen on'],
  METRICS_PORT: [whole(0, 65535).optional(), 'a port number'],
  TRUST_PROXY: [proxies.default([]), 'addresses or ranges, with commas'],
  RATE_LIMIT: [whole(1, 1e9).default(1200), PER_MINUTE],
  SIGN_IN_RATE_LIMIT: [whole(1, 1e9).default(60), PER_MINUTE],
  LOG_LEVEL: [
    z.enum(['debug', 'info', 'warn', 'error', 'silent']).optional(),
    'debug, info, warn, error or silent',
  ],
} as const satisfies Record<string, readonly [z.ZodType, string]>

type Name = keyof typeof SETTINGS
type Environment = Record<string, string | undefined>

const given = (env: Environment, name: Name): string | undefined =>
  env[name]?.trim() || undefined

/** A fault names the setting and never its value, which may be a secret. */
function faultOf(env: Environment, name: Name): string | null {
  const [rule, wanted] = SETTINGS[name]
  const value = given(env, name)
  if (!rule.safeParse(value).success)
    return `${name} is ${value ? 'not valid' : 'not set'} (${wanted}).`
  const [, checkout] = /^(.+_CHECKOUT)_/.exec(name) ?? []
  const twin = `${checkout}_${name.endsWith('URL') ? 'SECRET' : 'URL'}` as Name
  return checkout && !value && given(env, twin)
    ? `${name} is not set, and ${twin} needs it (${wanted}).`
    : null
}

export function setting<N extends Name>(
  env: Environment,
  name: N
): z.output<(typeof SETTINGS)[N][0]> {
  const fault = faultOf(env, name)
  if (fault) throw new Error(fault)
  return SETTINGS[name][0].parse(given(env, name)) as never
}

/** Refuses to go on unless every setting is right, and names each that is not. */
export function checkSettings(env: Environment): void {
  const faults = (Object.keys(SETTINGS) as Name[]).flatMap(
    name => faultOf(env, name) ?? []
  )
  if (faults.length > 0)
    throw new Error(['These settings need mending:', ...faults].join('\n  '))
}

function checkout(
  env: Environment,
  method: 'CARD' | 'PAY_LATER'
): Checkout | undefined {
  const url = setting(env, `${method}_CHECKOUT_URL`)
  const secret = setting(env, `${method}_CHECKOUT_SECRET`)
  return url && secret ? { url, secret } : undefined
}

/**
 * Each part is read when it is used, so a command needs only the settings that
 * it uses. A long-lived process spreads the result, to read them once.
 */
export function productionConfig(env: Environment): Config {
  return {
    mode: 'production',
    get publicUrl() {
      return setting(env, 'PUBLIC_URL')
    },
    get keys() {
      return {
        token: setting(env, 'TOKEN_KEY'),
        data: setting(env, 'DATA_KEYS'),
      }
    },
    get dealer() {
      return {
        name: setting(env, 'DEALER_NAME'),
        address: setting(env, 'DEALER_ADDRESS'),
        companyId: setting(env, 'DEALER_ID'),
        licence: setting(env, 'DEALER_LICENCE'),
        email: setting(env, 'DEALER_EMAIL'),
        phone: setting(env, 'DEALER_PHONE'),
        iban: setting(env, 'DEALER_IBAN'),
        ownIban: setting(env, 'DEALER_OWN_IBAN'),
      }
    },
    get checkouts() {
      const card = checkout(env, 'CARD')
      const later = checkout(env, 'PAY_LATER')
      return { ...(card && { card }), ...(later && { pay_later: later }) }
    },
    get mail() {
      return {
        smtpUrl: setting(env, 'SMTP_URL'),
        from: setting(env, 'MAIL_FROM'),
      }
    },
  }
}
