import { useTranslation } from 'react-i18next'

import type { Locale } from '@autoinvest/contract/text'

import { currentLanguage } from '@/lib/lang'

export function useLanguage(): Locale {
  // Draws the caller again when the language changes.
  useTranslation()
  return currentLanguage()
}
