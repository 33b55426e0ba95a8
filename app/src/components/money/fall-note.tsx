import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { SaleInFall } from '@autoinvest/contract/algorithm'

import { Banner } from '@/components/common/banner'
import { Button } from '@/components/common/button'
import { useFormat } from '@/hooks/use-format'
import { useGo } from '@/hooks/use-go'

interface Props {
  fall: SaleInFall
  amountCzk: string
  onFromCrowns?: () => void
}

/** What a sale in a fall makes final. It stands beside the button that goes on, and asks nothing. */
export function FallNote({
  fall: { percent, finalCzk, fromCrowns, otherGoal },
  amountCzk,
  onFromCrowns,
}: Props): ReactElement {
  const { t } = useTranslation('alerts')
  const format = useFormat()
  const go = useGo()
  const amount = format.money(finalCzk, { places: 'rounded' })
  return (
    <Banner
      icon="line-chart"
      title={t('fall.title', { percent })}
      message={t('fall.final', { amount })}
    >
      {fromCrowns && onFromCrowns && (
        <Button
          label={t('fall.crowns')}
          variant="quiet"
          compact
          onPress={onFromCrowns}
        />
      )}
      {otherGoal && (
        <Button
          label={t('fall.other', { goal: otherGoal.name })}
          variant="quiet"
          compact
          onPress={() =>
            go.replace('Withdraw', {
              goalId: otherGoal.id,
              amount: String(Number(amountCzk)),
            })
          }
        />
      )}
    </Banner>
  )
}
