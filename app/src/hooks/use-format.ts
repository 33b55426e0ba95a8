import { type Format, formats } from '@/lib/utils/format'

import { useLanguage } from './use-language'

/** Money, percentages and Prague dates in the current language. */
export const useFormat = (): Format => formats[useLanguage()]
