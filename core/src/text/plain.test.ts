import { expect, test } from 'vitest'

import { plain, withoutAccents } from './plain.ts'

test('accents and strokes go, and letters stay', () => {
  expect(withoutAccents('Đặng Łukáš Žluťoučký')).toBe('Dang Lukas Zlutoucky')
  expect(plain('Příliš\u00a0ŁADNÝ đ')).toBe('prilis ladny d')
})
