import { useSuspenseQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { DipOffer } from '@autoinvest/contract/dip'
import type { Wish } from '@autoinvest/core/advice/plan'
import { yearlyRelief } from '@autoinvest/core/dip/relief'
import { crowns, parseMoney, parseShare } from '@autoinvest/core/money/amounts'
import { sumBy } from '@autoinvest/core/money/decimal'

import { Banner } from '@/components/common/banner'
import { IconBadge } from '@/components/common/icon'
import { Column } from '@/components/common/layout'
import { ListRow } from '@/components/common/rows'
import { useFormat } from '@/hooks/use-format'
import { goalsQuery } from '@/lib/queries/goals'

export interface OfferProps {
  offer: DipOffer
  wish: Pick<Wish, 'monthly' | 'targetDate'>
}

/** What a DIP gives her, until when it holds her money, and what leaving costs. */
export function OfferFacts({ offer, wish }: OfferProps): ReactElement {
  const { t } = useTranslation('dip')
  const format = useFormat()
  const others = useSuspenseQuery(goalsQuery).data.items.filter(
    goal => goal.dip
  )
  const terms = {
    allowance: parseMoney(offer.allowanceCzk),
    taxRate: parseShare(offer.taxRate),
  }
  const paidAlready = sumBy(others, goal => parseMoney(goal.monthlyCzk))
  const relief = yearlyRelief(crowns(wish.monthly), paidAlready, terms)
  const figures = {
    amount: format.money(relief),
    most: format.money(yearlyRelief(terms.allowance, 0n, terms)),
    monthly: format.money(crowns(wish.monthly)),
    limit: format.money(offer.ownLimitCzk),
    rate: format.percent(offer.taxRate),
  }
  const until = offer.unlocksOn ?? offer.earliestUnlockOn
  const day = format.longDay(until)
  const gain = relief > 0n ? 'yours' : 'most'
  const lock = offer.unlocksOn ? 'known' : 'unknown'
  return (
    <Column gap="sm">
      <Column gap="none">
        <ListRow
          leading={<IconBadge name="percent" tone="success" />}
          label={t(`offer.gain.${gain}`, figures)}
          hint={t(`offer.gain.${gain}Hint`, figures)}
        />
        {offer.locked && (
          <>
            <ListRow
              leading={<IconBadge name="lock" />}
              label={t(`offer.lock.${lock}`, { day })}
              hint={t(`offer.lock.${lock}Hint`, { day })}
            />
            <ListRow
              leading={<IconBadge name="warning" tone="warning" />}
              label={t('offer.leaving')}
              hint={t('offer.leavingHint')}
            />
          </>
        )}
      </Column>
      {wish.targetDate && wish.targetDate < until && (
        <Banner tone="warning" message={t('offer.dateTooSoon')} />
      )}
    </Column>
  )
}
