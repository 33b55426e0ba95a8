import { allTexts } from './all'
import { staffTexts } from './staff'

const PLURAL = /_(one|few|many|other)$/

const flatten = (texts: object, prefix = ''): [string, string][] =>
  Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flatten(value, `${prefix}${key}.`)
  )

const textsOf = (language: 'cs' | 'en') =>
  new Map(flatten({ ...allTexts[language], ...staffTexts[language] }))

/** Each key, plural forms together, with the values that it fills in. */
function blanksOf(texts: Map<string, string>) {
  const blanks: Record<string, string[]> = {}
  for (const [key, text] of texts) {
    const base = key.replace(PLURAL, '')
    const names = [...text.matchAll(/{{(\w+)/g)].map(match => match[1])
    blanks[base] = [...new Set([...(blanks[base] ?? []), ...names])]
      .filter(name => name !== 'count')
      .sort()
  }
  return blanks
}

test('Czech and English have the same keys, with the same blanks to fill', () => {
  expect(blanksOf(textsOf('cs'))).toEqual(blanksOf(textsOf('en')))
})

test.each([
  ['cs', ['one', 'few', 'many', 'other']],
  ['en', ['one', 'other']],
] as const)('each plural in %s has all its forms', (language, forms) => {
  const texts = textsOf(language)
  const missing = [...texts.keys()]
    .filter(key => key.endsWith('_one') || key.endsWith('_few'))
    .flatMap(key => forms.map(form => key.replace(PLURAL, `_${form}`)))
    .filter(key => !texts.has(key))
  expect(missing).toEqual([])
})
