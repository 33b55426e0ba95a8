import { JARGON } from '../../../../core/test/jargon'
import { texts as cs } from './cs'
import { texts as en } from './en'
import { staffTexts } from './staff'

type Sentences = [key: string, text: string][]

function sentencesOf(tree: object, path = ''): Sentences {
  return Object.entries(tree).flatMap(([key, value]): Sentences =>
    typeof value === 'string'
      ? [[path + key, value]]
      : sentencesOf(value, `${path}${key}.`)
  )
}

const saver = { cs: sentencesOf(cs), en: sentencesOf(en) }
const all = {
  cs: [...saver.cs, ...sentencesOf(staffTexts.cs)],
  en: [...saver.en, ...sentencesOf(staffTexts.en)],
}
const PLURAL = /_(one|few|many|other)$/
const LANGUAGES = ['cs', 'en'] as const

/** Each key with its placeholders. A plural may spell its count out. */
function shapesOf(sentences: Sentences): Set<string> {
  return new Set(
    sentences.map(([key, text]) => {
      const names = new Set(text.match(/(?<={{)\w+/g))
      names.delete('count')
      return [key.replace(PLURAL, ''), ...[...names].sort()].join(' ')
    })
  )
}

test('both languages have every key, with the same placeholders', () => {
  expect(shapesOf(all.cs)).toEqual(shapesOf(all.en))
  expect([...all.cs, ...all.en].filter(([, text]) => !text.trim())).toEqual([])
})

test.each(LANGUAGES)('%s has every plural form', language => {
  const keys = all[language].map(([key]) => key)
  const forms = new Intl.PluralRules(language).resolvedOptions()
    .pluralCategories
  const needed = keys
    .filter(key => PLURAL.test(key))
    .flatMap(key => forms.map(form => key.replace(PLURAL, `_${form}`)))
  expect(needed.filter(key => !keys.includes(key))).toEqual([])
})

/** Fund details and legal text may name things exactly. */
const EXACT = /^funds\.|\.legal\./

const jargonIn = (sentences: Sentences): Sentences =>
  sentences.filter(
    ([key, text]) =>
      !EXACT.test(key) && JARGON.test(text.replace(/{{.*?}}/g, ''))
  )

test.each(LANGUAGES)("the saver's screens in %s have no jargon", language => {
  expect(jargonIn(saver[language])).toEqual([])
})

test('the jargon check knows Czech cases, and leaves ordinary words alone', () => {
  const samples = [
    'Po rebalancování',
    'Nízká volatilita',
    'Your ETFs',
    'Termín',
    'Aktivita',
  ]
  expect(
    jargonIn(samples.map(text => ['home.x', text])).map(([, text]) => text)
  ).toEqual(samples.slice(0, 3))
})
