import { expect, test } from 'vitest'
import { variableSymbolFrom } from './variable-symbol.ts'

const isSymbol = text =>
  text[0] !== '0' && variableSymbolFrom(Number(text.slice(0, 9))) === text

test('no mistyped digit or swap of neighbours makes another symbol', () => {
  for (let body = 100_000_000; body < 1e9; body += 4_499_977) {
    const symbol = variableSymbolFrom(body)
    expect(symbol).toMatch(/^[1-9]\d{9}$/)
    const typos = [...symbol].flatMap((digit, at) => [
      ...[...'0123456789'].map(
        other => symbol.slice(0, at) + other + symbol.slice(at + 1)
      ),
      symbol.slice(0, at) +
        (symbol[at + 1] ?? '') +
        digit +
        symbol.slice(at + 2),
    ])
    expect(new Set(typos.filter(isSymbol))).toEqual(new Set([symbol]))
  }
})

test('refuses a body that is not nine digits', () => {
  expect(() => variableSymbolFrom(99_999_999)).toThrow(RangeError)
})
