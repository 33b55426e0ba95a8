import { expect, it } from 'vitest'

import { checkSettings, productionConfig } from './environment.ts'

const key = (byte: number) => Buffer.alloc(32, byte).toString('base64url')
const GOOD = {
  DATABASE_URL: 'postgres://user:secret@db/autoinvest',
  PUBLIC_URL: 'https://invest.example.com/',
  TOKEN_KEY: key(1),
  DATA_KEYS: `new:${key(2)}, old:${key(3)}`,
  SMTP_URL: 'smtps://user:secret@mail.example.com',
  MAIL_FROM: 'Dealer <mail@example.com>',
  DEALER_NAME: 'Dealer a.s.',
  DEALER_ADDRESS: 'Zkušební 1, Praha',
  DEALER_ID: '12345678',
  DEALER_IBAN: '19-2000145399/0800',
}

function faults(env) {
  try {
    checkSettings(env)
    return []
  } catch (error) {
    return error.message.split('\n').slice(1)
  }
}

it('reads settings as people write them', () => {
  expect(faults({ ...GOOD, PORT: '', TRUST_PROXY: '10.0.0.0/8, ::1' })).toEqual(
    []
  )
  const config = productionConfig(GOOD)
  expect(config.publicUrl).toBe('https://invest.example.com')
  expect(config.dealer.iban).toBe('CZ6508000000192000145399')
  expect([...config.keys.data.keys()]).toEqual(['new', 'old'])
})

it('names every missing setting at once', () => {
  expect(faults({}).map(line => line.trim().split(' ')[0])).toEqual(
    Object.keys(GOOD)
  )
})

it.each([
  ['TOKEN_KEY', 'hunter2'],
  ['DATA_KEYS', key(2)],
  ['DATA_KEYS', `a:${key(2)},a:${key(3)}`],
  ['PUBLIC_URL', 'http://invest.example.com'],
  ['PUBLIC_URL', 'https://invest.example.com/app'],
  ['PUBLIC_URL', 'invest.example.com'],
  ['DEALER_IBAN', 'CZ6508000000192000145398'],
  ['TRUST_PROXY', 'true'],
  ['PORT', '70000'],
])('refuses %s=%s without printing it', (name, value) => {
  const found = faults({ ...GOOD, [name]: value })
  expect(found).toEqual([expect.stringContaining(`${name} is not valid`)])
  expect(found[0]).not.toContain(value)
})

it('offers card and pay-later only once their checkout is configured', () => {
  expect(productionConfig(GOOD).checkouts).toEqual({})
  const half = { ...GOOD, CARD_CHECKOUT_URL: 'https://pay.example.com/start' }
  expect(faults(half)).toEqual([
    expect.stringContaining('CARD_CHECKOUT_SECRET is not set'),
  ])
  const { checkouts } = productionConfig({
    ...half,
    CARD_CHECKOUT_SECRET: key(4),
  })
  expect(Object.keys(checkouts)).toEqual(['card'])
})
