import { useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { GoalEdit } from '@autoinvest/contract/goals'

import { Column } from '@/components/common/layout'
import { Text } from '@/components/common/text'
import { changePreviewQuery } from '@/lib/queries/algorithm'

import { PreviewFrame } from './preview-frame'
import { ShiftRow } from './shift-row'

interface Props {
  goalId: string
  change: Pick<
    GoalEdit,
    'riskLevel' | 'family' | 'brake' | 'landing' | 'targetDate'
  >
}

/** What saving an edit would trade. It draws nothing for an empty goal. */
export function ChangePreview({ goalId, change }: Props): ReactElement {
  const { t } = useTranslation(['algorithm', 'goals'])
  const { riskLevel, family, brake, landing, targetDate } = change
  const query = useQuery(
    changePreviewQuery(goalId, {
      riskLevel,
      family,
      brake,
      landing,
      targetDate,
    })
  )
  return (
    <PreviewFrame title={t('preview.changeTitle')} query={query}>
      {({ trades, mix, braked }) =>
        trades.length === 0 ? (
          <Text color="secondary">{t('preview.nothing')}</Text>
        ) : (
          <Column>
            {mix.map(shift => (
              <ShiftRow
                key={shift.kind}
                {...shift}
                label={t(`goals:kind.${shift.kind}`)}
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
    </PreviewFrame>
  )
}
