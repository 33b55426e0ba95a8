import { ibanOf } from '@autoinvest/contract/account-number'
import { expect, test } from 'vitest'
import { namesAccount, nationalForm } from './account.ts'

const IBAN = 'CZ6508000000192000145399'

test.each([
  ['19-2000145399/0800', IBAN],
  ['000019-2000145399/0800', IBAN],
  ['cz65 0800 0000 1920 0014 5399', IBAN],
  ['123/0100', 'CZ7801000000000000000123'],
  ['NL91 ABNA 0417 1643 00', 'NL91ABNA0417164300'],
  ['CZ0908000000002000145398', null],
  ['CZ6608000000192000145399', null],
  ['18-2000145399/0800', null],
  ['2000145399', null],
  ['0/0800', null],
  ['', null],
])('the IBAN of %j is %s', (written, iban) => {
  expect(ibanOf(written)).toBe(iban)
})

test('a bank code given apart may have lost its zero in a spreadsheet', () => {
  expect(ibanOf('19-2000145399', '800')).toBe(IBAN)
})

test('only a Czech IBAN has a national form', () => {
  expect(nationalForm(IBAN)).toBe('19-2000145399/0800')
  expect(nationalForm('CZ7801000000000000000123')).toBe('123/0100')
  expect(nationalForm('NL91ABNA0417164300')).toBeNull()
})

test('an account is recognised with or without its bank, but not at another', () => {
  expect(namesAccount('0000192000145399', IBAN)).toBe(true)
  expect(namesAccount('19-2000145399/0800', IBAN)).toBe(true)
  expect(namesAccount('19-2000145399/0100', IBAN)).toBe(false)
  expect(namesAccount('2000145399', IBAN)).toBe(false)
})
