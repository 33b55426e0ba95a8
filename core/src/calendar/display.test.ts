import { expect, test } from 'vitest'

import { showDate } from './display.ts'

test.each([
  ['cs', 'day', { day: 'numeric', month: 'numeric', year: 'numeric' }],
  ['en', 'day', { day: 'numeric', month: 'short', year: 'numeric' }],
  ['cs', 'shortDay', { day: 'numeric', month: 'numeric' }],
  ['en', 'shortDay', { day: 'numeric', month: 'short' }],
  ['cs', 'longDay', { dateStyle: 'long' }],
  ['en', 'longDay', { dateStyle: 'long' }],
  ['cs', 'month', { month: 'long', year: 'numeric' }],
  ['en', 'month', { month: 'long', year: 'numeric' }],
] as const)('in %s, a %s is written as Intl does', (language, style, parts) => {
  const intl = new Intl.DateTimeFormat(language === 'cs' ? 'cs' : 'en-GB', {
    ...parts,
    timeZone: 'UTC',
  })
  for (let month = 0; month < 12; month++) {
    const date = new Date(Date.UTC(2027, month, 2 * month + 1))
    const shown = showDate(date.toISOString().slice(0, 10), language, style)
    expect(shown.replaceAll('\u00a0', ' ')).toBe(intl.format(date))
  }
})
