import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { Goal } from '@autoinvest/contract/goals'
import type { MoveSide } from '@autoinvest/contract/moves'

import { Amount } from '@/components/common/amount'
import { IconBadge } from '@/components/common/icon'
import { Card, Column, Row } from '@/components/common/layout'
import { DetailRow } from '@/components/common/rows'
import { ShareBar } from '@/components/common/share-bar'
import { Text } from '@/components/common/text'
import { GOAL_ICONS } from '@/components/goals/goal-icons'
import { TrackPill } from '@/components/goals/track-pill'

interface Props extends MoveSide {
  goal: Goal
  label: string
}

/** One goal before and after a move. */
export function GoalShift({ goal, label, before, after }: Props): ReactElement {
  const { t } = useTranslation('split')
  const outOfTen = ({ chance, track }: MoveSide['after']): number =>
    track === 'reached' ? 10 : Math.round(Number(chance) * 10)
  const hasChance =
    after.chance !== null && outOfTen(before) !== outOfTen(after)
  return (
    <Card>
      <Row wrap>
        <IconBadge name={GOAL_ICONS[goal.type]} />
        <Column gap="none" grow>
          <Text variant="small" color="secondary">
            {label}
          </Text>
          <Text variant="strong">{goal.name}</Text>
        </Column>
        {goal.targetAmount && (
          <TrackPill goal={{ ...goal, track: after.track }} />
        )}
      </Row>
      <Column gap="none">
        <DetailRow
          label={t('move.now')}
          value={<Amount value={before.valueCzk} color="secondary" />}
        />
        <DetailRow
          strong
          label={t('move.after')}
          value={<Amount value={after.valueCzk} variant="strong" />}
        />
      </Column>
      {goal.targetAmount && (
        <ShareBar share={Number(after.valueCzk) / Number(goal.targetAmount)} />
      )}
      {hasChance && (
        <Text variant="small" color="secondary">
          {t('move.chance', {
            before: outOfTen(before),
            after: outOfTen(after),
          })}
        </Text>
      )}
    </Card>
  )
}
