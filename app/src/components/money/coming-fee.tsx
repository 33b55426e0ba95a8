import { useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Banner } from '@/components/common/banner'
import { useFormat } from '@/hooks/use-format'
import { feesQuery } from '@/lib/queries/profile'

/** Goes wherever the fee is quoted. It draws nothing unless a change is announced. */
export function ComingFee(): ReactElement | null {
  const { t } = useTranslation('money')
  const format = useFormat()
  const { data: fees } = useQuery(feesQuery)
  if (!fees?.nextRate) return null
  const changes = fees.comingRates.map(({ rate, validFrom }) =>
    t('fee.coming', { rate: format.rate(rate), day: format.longDay(validFrom) })
  )
  const now = t('fee.now', { rate: format.rate(fees.annualFeeRate) })
  return <Banner icon="percent" message={[now, ...changes].join(' ')} />
}
