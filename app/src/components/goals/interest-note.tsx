import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Text } from '@/components/common/text'
import { useAdvice } from '@/hooks/data/use-advice'
import { useFormat } from '@/hooks/use-format'

/** What crowns earn today, which may be nothing, and what they cannot do. */
export function InterestNote(): ReactElement {
  const { t } = useTranslation('goals')
  const format = useFormat()
  const { interestRate } = useAdvice().terms
  return (
    <Text variant="small" color="secondary">
      {interestRate > 0
        ? t('crowns.earn', { rate: format.rate(interestRate) })
        : t('crowns.idle')}{' '}
      {t('crowns.prices')}
    </Text>
  )
}
