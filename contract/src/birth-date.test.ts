import { expect, it } from 'vitest'

import { birthDateOf, isMinor } from './birth-date.ts'
import { identityForm } from './identity.ts'

const read = text => identityForm.shape.birthNumber.safeParse(text).data

it.each([
  ['900101/0018', '1990-01-01'],
  [' 905101 / 0012 ', '1990-01-01'],
  ['052101/0017', '2005-01-01'],
  ['0571010011', '2005-01-01'],
  ['800101/0040', '1980-01-01'],
  ['530101/123', '1953-01-01'],
  ['080229/0016', '2008-02-29'],
])('reads the birth number %j as %s', (text, day) => {
  expect(birthDateOf(read(text), '2027-01-04')).toBe(day)
})

it.each(['900101/0019', '900230/0010', '590312/123', '', 'abc'])(
  'refuses the birth number %j',
  text => {
    expect(read(text)).toBeUndefined()
  }
)

it('counts someone born on 29 February an adult from 1 March', () => {
  expect(isMinor('0802290016', '2026-02-28')).toBe(true)
  expect(isMinor('0802290016', '2026-03-01')).toBe(false)
})

it('leaves a birth date in the future to staff', () => {
  expect(birthDateOf('0521010017', '2004-01-01')).toBeNull()
  expect(isMinor('0521010017', '2004-01-01')).toBe(false)
})
