import { useTranslation } from 'react-i18next'

import { currentLanguage } from '@/lib/lang'
import { type Format, formats } from '@/lib/utils/format'

/** Money, percentages and Prague dates in the current language. */
export function useFormat(): Format {
  // Draws the caller again when the language changes.
  useTranslation()
  return formats[currentLanguage()]
}
