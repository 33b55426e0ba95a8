import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { GoalDetail } from '@autoinvest/contract/goals'
import { fixesOf } from '@autoinvest/core/advice/fixes'
import { dateHasCome } from '@autoinvest/core/advice/goal'
import { paymentsUntil } from '@autoinvest/core/advice/payments'
import type { Plan } from '@autoinvest/core/advice/plan'

import { Banner } from '@/components/common/banner'
import { Section } from '@/components/common/section'
import { Text } from '@/components/common/text'
import { MoveOffer } from '@/components/moves/move-offer'
import { useAdvice } from '@/hooks/data/use-advice'
import { useGo } from '@/hooks/use-go'
import { useGoalWords } from '@/hooks/use-goal-words'
import { useOnline } from '@/hooks/use-online'
import { typed, wishOf } from '@/lib/utils/goal-draft'

import { EstimateNote } from '../estimate-note'
import { FixList } from '../fix-list'
import { GoalProgress } from '../goal-progress'
import { OutlookView } from '../outlook-view'
import { TrackPill } from '../track-pill'

/** Whether the goal is on track, from its real value and plans. */
export function TrackSection({
  goal,
  plan,
}: {
  goal: GoalDetail
  plan: Plan
}): ReactElement {
  const { t } = useTranslation('goals')
  const go = useGo()
  const words = useGoalWords()
  const online = useOnline()
  const { terms, modelFor } = useAdvice()
  const { id: goalId, track, targetAmount } = goal
  const wish = wishOf(goal)
  const hasPassed = dateHasCome(goal, terms.today)
  const isBehind = track === 'uncertain' || track === 'offTrack'
  const fixes = isBehind && fixesOf(wish, modelFor(goal), terms)
  const { regular, onTheWay } = wish.expected
  const { count, total } = paymentsUntil(regular, plan.endsOn)

  return (
    <Section
      title={t(targetAmount ? 'detail.outlookTitle' : 'detail.futureTitle')}
      action={<TrackPill goal={goal} />}
    >
      {targetAmount && (
        <GoalProgress valueCzk={goal.valueCzk} targetAmount={targetAmount} />
      )}
      {track === 'reached' && (
        <Banner tone="success" message={t('detail.reached')} />
      )}
      {hasPassed ? (
        <Banner icon="calendar" message={t('detail.datePassed')} />
      ) : (
        <>
          <OutlookView
            plan={plan}
            target={track === 'reached' ? null : wish.targetAmount}
            fromValue
          />
          <Text>
            {count > 0
              ? t('detail.withPayments', { count, amount: words.crowns(total) })
              : t('detail.withoutPlan')}
            {onTheWay > 0 &&
              ` ${t('detail.onTheWay', { amount: words.crowns(onTheWay) })}`}
          </Text>
        </>
      )}
      {(isBehind || track === 'datePassed') && <MoveOffer goalId={goalId} />}
      {fixes && (
        <FixList
          fixes={fixes}
          isExtra={regular.length > 0}
          disabled={!online}
          onMonthly={amount =>
            go.to('Recurring', { goalId, amount: typed(amount) })
          }
          onDate={date => go.to('GoalFlow', { goalId, targetDate: date })}
          onTarget={amount =>
            go.to('GoalFlow', { goalId, targetAmount: `${amount}` })
          }
        />
      )}
      {wish.initial * plan.badYearShare > 0 && (
        <Text>
          {t('detail.badYear', {
            amount: words.about(wish.initial * plan.badYearShare),
          })}
        </Text>
      )}
      {!hasPassed && <EstimateNote terms={terms} />}
    </Section>
  )
}
