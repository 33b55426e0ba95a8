import { useTranslation } from 'react-i18next'

import type { NamedHolding } from '@autoinvest/contract/algorithm'
import { exposureName } from '@autoinvest/contract/fund-words'

import { useFormat } from './use-format'

/** What a fund holds, in a saver's words; its own name where we have none. */
export function useHoldingName(): (holding: NamedHolding) => string {
  const { t } = useTranslation()
  const { language } = useFormat()
  return ({ kind, exposure, name }) =>
    kind === 'cash'
      ? t('kind.cash')
      : (exposureName(exposure, language) ?? name)
}
