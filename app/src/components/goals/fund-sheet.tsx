import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { exposureName } from '@autoinvest/contract/fund-words'
import type { DescribedFund } from '@autoinvest/contract/goal-advice'
import type { AssetClass } from '@autoinvest/core/portfolio/fund'

import { Card, Column } from '@/components/common/layout'
import { DetailRow } from '@/components/common/rows'
import { Sheet } from '@/components/common/sheet'
import { Text } from '@/components/common/text'
import { useFormat } from '@/hooks/use-format'
import { useGoalWords } from '@/hooks/use-goal-words'
import known from '@/lib/lang/en/funds.json'

type Exposure = keyof typeof known.exposure

/** Staff may list a kind of holding that has no description of its own. */
const NEAREST: Record<AssetClass, Exposure> = {
  equity: 'otherShares',
  bond: 'otherBonds',
  money_market: 'money_market',
}

export function exposureOf({ exposure, assetClass }: DescribedFund): Exposure {
  return Object.hasOwn(known.exposure, exposure)
    ? (exposure as Exposure)
    : NEAREST[assetClass]
}

interface Props {
  fund: DescribedFund
  share: number
  visible: boolean
  onClose: () => void
}

export function FundSheet({ fund, share, ...sheet }: Props): ReactElement {
  const { t } = useTranslation('funds')
  const format = useFormat()
  const words = useGoalWords()
  const exposure = exposureOf(fund)
  return (
    <Sheet
      title={exposureName(exposure, format.language) ?? fund.name}
      {...sheet}
    >
      {(['holds', 'why'] as const).map(topic => (
        <Column key={topic} gap="xs">
          <Text variant="label" color="secondary">
            {t(topic)}
          </Text>
          <Text>{t(`exposure.${exposure}.${topic}`)}</Text>
        </Column>
      ))}
      <Card>
        <Text variant="strong" selectable>
          {fund.name}
        </Text>
        <Column gap="none">
          <DetailRow label={t('isin')} value={fund.isin} />
          <DetailRow
            label={t('share')}
            value={format.percent(share, { places: 0 })}
          />
          <DetailRow label={t('currency')} value={fund.currency} />
          <DetailRow
            label={t('sustainable')}
            value={t(fund.sustainable ? 'yes' : 'no')}
          />
          <DetailRow
            label={t('cost')}
            value={t('costValue', { rate: format.rate(fund.ter) })}
          />
        </Column>
        <Text variant="small" color="secondary">
          {t('costNote', { amount: words.crowns(Number(fund.ter) * 10_000) })}
        </Text>
      </Card>
    </Sheet>
  )
}
