import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { mixInWords } from '@autoinvest/core/advice/mix'
import type { Plan } from '@autoinvest/core/advice/plan'
import { CROWN, crowns } from '@autoinvest/core/money/amounts'
import { split } from '@autoinvest/core/money/split'
import { ASSET_CLASSES } from '@autoinvest/core/portfolio/fund'

import { Banner } from '@/components/common/banner'
import { Section } from '@/components/common/section'
import { Text } from '@/components/common/text'
import { useFormat } from '@/hooks/use-format'

import { type MixLine, MixView } from '../mix-view'

/** Each kind's crowns are split among its funds, so both views sum to 100. */
function linesOf({ target, parts }: Plan): MixLine[] {
  const funds = ASSET_CLASSES.filter(kind => parts[kind] > 0).flatMap(kind => {
    const ofKind = target.funds.filter(fund => fund.assetClass === kind)
    const shares = split(
      BigInt(parts[kind]),
      ofKind.map(fund => fund.weight)
    )
    return ofKind.map(({ isin }, index) => ({
      isin,
      kind,
      amount: shares[index]! * CROWN,
    }))
  })
  return [...funds, { isin: null, kind: 'cash', amount: crowns(parts.cash) }]
}

interface Props {
  plan: Plan
  /** The money has come, and its funds are not bought yet. */
  isWaiting?: boolean
}

export function MixSection({ plan, isWaiting }: Props): ReactElement {
  const { t } = useTranslation('goals')
  const { language } = useFormat()
  return (
    <Section title={t('mix.title')}>
      {isWaiting && <Banner icon="clock" message={t('mix.notBought')} />}
      <Text>{mixInWords(plan.parts, language)}</Text>
      <MixView lines={linesOf(plan)} ofHundred />
    </Section>
  )
}
