import i18next, { type PostProcessorModule } from 'i18next'
import { initReactI18next } from 'react-i18next'

import type { Locale } from '@autoinvest/contract/text'

import { preferredLanguage } from '@/lib/device/language'
import '@/lib/device/plurals'

import csCommon from './cs/common.json'
import csHome from './cs/home.json'
import enCommon from './en/common.json'
import enHome from './en/home.json'

/** Slovak speakers read Czech more easily than English. */
export function deviceLanguage(): Locale {
  const code = preferredLanguage()
  return code === 'cs' || code === 'sk' ? 'cs' : 'en'
}

/** Czech never leaves a one-letter word at the end of a line. */
const czechSpaces: PostProcessorModule = {
  type: 'postProcessor',
  name: 'czechSpaces',
  process: text =>
    i18next.language === 'cs'
      ? text.replace(
          /\s[aikosuvz](?: [aikosuvz])? /gi,
          words => words[0] + words.slice(1).replaceAll(' ', '\u00a0')
        )
      : text,
}

void i18next
  .use(initReactI18next)
  .use(czechSpaces)
  .init({
    // Only what Welcome and Home need is in the first bundle.
    resources: {
      cs: { common: csCommon, home: csHome },
      en: { common: enCommon, home: enHome },
    },
    lng: deviceLanguage(),
    fallbackLng: 'en',
    defaultNS: 'common',
    initAsync: false,
    postProcess: czechSpaces.name,
    // React escapes what it draws.
    interpolation: { escapeValue: false },
  })

export const currentLanguage = (): Locale =>
  i18next.language === 'cs' ? 'cs' : 'en'

export function addTexts(texts: Record<Locale, Record<string, object>>): void {
  for (const [locale, areas] of Object.entries(texts)) {
    for (const [area, words] of Object.entries(areas)) {
      if (i18next.hasResourceBundle(locale, area)) continue
      i18next.addResourceBundle(locale, area, words)
    }
  }
}

export async function loadAllTexts(): Promise<void> {
  addTexts((await import('./all')).allTexts)
}

export const i18n = i18next
