import { expect, test } from 'vitest'

import { spaceThousands } from './typed.ts'

test.each([
  ['en', '500,000', '500 000'],
  ['en', '1 500,000.50 Kč', '1 500 000.50 Kč'],
  ['cs', '500.000', '500 000'],
  ['en', '150,50', '150,50'],
  ['en', '0,500', '0,500'],
  ['en', '1.500', '1.500'],
  ['cs', '1,500', '1,500'],
])('in %s, %j is written %j', (language, typed, spaced) =>
  expect(spaceThousands(typed, language)).toBe(spaced)
)
