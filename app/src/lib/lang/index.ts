import { getLocales } from 'expo-localization'
import i18next from 'i18next'
import { initReactI18next } from 'react-i18next'

import type { Locale } from '@autoinvest/contract/text'

import { texts as cs } from './cs'
import { texts as en } from './en'

/** Slovak speakers read Czech more easily than English. */
export function deviceLanguage(): Locale {
  const code = getLocales()[0]?.languageCode
  return code === 'cs' || code === 'sk' ? 'cs' : 'en'
}

void i18next.use(initReactI18next).init({
  resources: { cs, en },
  lng: deviceLanguage(),
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React escapes what it draws.
  interpolation: { escapeValue: false },
})

export const currentLanguage = (): Locale =>
  i18next.language === 'cs' ? 'cs' : 'en'

export const i18n = i18next
