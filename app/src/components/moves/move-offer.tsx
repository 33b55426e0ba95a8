import { useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Banner } from '@/components/common/banner'
import { Button } from '@/components/common/button'
import { useFormat } from '@/hooks/use-format'
import { useGo } from '@/hooks/use-go'
import { moveOffersQuery } from '@/lib/queries/split'

/** The first fix for a goal that is short, if another has more than it needs. */
export function MoveOffer({ goalId }: { goalId: string }): ReactElement | null {
  const { t } = useTranslation('split')
  const format = useFormat()
  const go = useGo()
  const offer = useQuery(moveOffersQuery).data?.find(
    each => each.toGoalId === goalId
  )
  if (!offer) return null
  const facts = {
    amount: format.money(offer.amountCzk),
    goal: offer.fromGoalName,
  }
  return (
    <Banner
      icon="swap"
      title={t('offer.title', facts)}
      message={t(offer.isEnough ? 'offer.enough' : 'offer.helps', facts)}
    >
      <Button
        label={t('offer.action', facts)}
        variant="link"
        compact
        needsNetwork
        onPress={() =>
          go.to('Move', {
            goalId: offer.fromGoalId,
            to: goalId,
            amount: offer.amountCzk,
          })
        }
      />
    </Banner>
  )
}
