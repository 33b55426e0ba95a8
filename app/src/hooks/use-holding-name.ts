import { useTranslation } from 'react-i18next'

import type { NamedHolding } from '@autoinvest/contract/algorithm'

/** What a fund holds, in a saver's words; its own name where we have none. */
export function useHoldingName(): (holding: NamedHolding) => string {
  const { t } = useTranslation(['goals', 'funds'])
  return ({ kind, exposure, name }) =>
    kind === 'cash'
      ? t('kind.cash')
      : t(`funds:exposure.${exposure}.name`, { defaultValue: name })
}
