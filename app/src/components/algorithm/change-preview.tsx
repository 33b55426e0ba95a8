import { useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { TradePreview } from '@autoinvest/contract/algorithm'
import type { GoalEdit } from '@autoinvest/contract/goals'
import { wholePercents } from '@autoinvest/core/advice/mix'

import { Column } from '@/components/common/layout'
import { Text } from '@/components/common/text'
import { changePreviewQuery } from '@/lib/queries/algorithm'

import { PreviewFrame } from './preview-frame'
import { ShiftRow } from './shift-row'

interface Props {
  goalId: string
  change: Pick<
    GoalEdit,
    'riskLevel' | 'family' | 'brake' | 'landing' | 'crownShare' | 'targetDate'
  >
}

/** What saving an edit would trade. It draws nothing for an empty goal. */
export function ChangePreview({ goalId, change }: Props): ReactElement {
  const { t } = useTranslation('algorithm')
  const { riskLevel, family, brake, landing, crownShare, targetDate } = change
  const query = useQuery(
    changePreviewQuery(goalId, {
      riskLevel,
      family,
      brake,
      landing,
      crownShare,
      targetDate,
    })
  )
  return (
    <PreviewFrame title={t('preview.changeTitle')} query={query}>
      {preview => <MixChange {...preview} />}
    </PreviewFrame>
  )
}

/** Each kind's share before and after, rounded so that both sides total 100. */
export function MixChange({ trades, mix, braked }: TradePreview): ReactElement {
  const { t } = useTranslation(['algorithm', 'common'])
  if (trades.length === 0)
    return <Text color="secondary">{t('preview.nothing')}</Text>
  const rounded = (side: 'before' | 'after'): string[] =>
    wholePercents(mix.map(shift => Number(shift[side]))).map(percent =>
      String(percent / 100)
    )
  const [before, after] = [rounded('before'), rounded('after')]
  return (
    <Column>
      {mix.map(({ kind }, index) => (
        <ShiftRow
          key={kind}
          kind={kind}
          before={before[index]!}
          after={after[index]!}
          label={t(`common:kind.${kind}`)}
          places={0}
        />
      ))}
      {braked && (
        <Text variant="small" color="secondary">
          {t('preview.braked')}
        </Text>
      )}
    </Column>
  )
}
