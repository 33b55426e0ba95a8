import type { UseQueryResult } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { Assessment } from '@autoinvest/contract/questionnaire'

import { MixChange } from '@/components/algorithm/change-preview'
import { PreviewFrame } from '@/components/algorithm/preview-frame'
import { Banner } from '@/components/common/banner'
import { Column } from '@/components/common/layout'
import { ListRow } from '@/components/common/rows'
import { useGoalWords } from '@/hooks/use-goal-words'

interface Props {
  query: UseQueryResult<Assessment>
}

/** The goals that new answers would move, and the trades and tax of them all. */
export function GoalMoves({ query }: Props): ReactElement | null {
  const { t } = useTranslation('questionnaire')
  const words = useGoalWords()
  const { moves = [], preview } = query.data ?? {}
  if (preview === null) return null
  return (
    <>
      {moves.length > 0 && (
        <Column gap="xs">
          <Banner
            tone="warning"
            title={t('result.moves.title')}
            message={t('result.moves.lead')}
          />
          {moves.map(({ goalId, name, from, to, turnsBrakeOff }) => {
            const levels = t('result.moves.row', {
              from: words.level(from),
              to: words.level(to),
            })
            return (
              <ListRow
                key={goalId}
                icon="target"
                label={name}
                hint={
                  turnsBrakeOff
                    ? `${levels}. ${t('result.moves.brakeOff')}`
                    : levels
                }
              />
            )
          })}
        </Column>
      )}
      <PreviewFrame
        title={t('result.moves.preview')}
        query={{ ...query, data: preview }}
      >
        {together => <MixChange {...together} />}
      </PreviewFrame>
    </>
  )
}
