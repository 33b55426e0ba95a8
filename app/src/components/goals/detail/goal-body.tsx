import { usePrefetchQuery, useSuspenseQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'

import { planOf } from '@autoinvest/core/advice/plan'

import { Decisions } from '@/components/algorithm/decisions'
import { Page } from '@/components/common/page'
import { GoalDipSection } from '@/components/dip/goal-dip-section'
import { UnderWay } from '@/components/money/under-way'
import { MixSection } from '../plan/mix-section'
import { useAdvice } from '@/hooks/data/use-advice'
import { goalChoicesQuery, goalQuery } from '@/lib/queries/goals'
import { wishOf } from '@/lib/utils/goal-draft'
import { staysOpen } from '@/lib/utils/goal-state'

import { CalmerOffer } from './calmer-offer'
import { HeldMixSection } from './held-mix-section'
import { MoneyButtons } from './money-buttons'
import { SettingsSection } from './settings-section'
import { TrackSection } from './track-section'
import { ValueSection } from './value-section'

export function GoalBody({ goalId }: { goalId: string }): ReactElement {
  usePrefetchQuery(goalChoicesQuery)
  const { data: goal } = useSuspenseQuery(goalQuery(goalId))
  const { terms, modelFor } = useAdvice()
  const plan = planOf(wishOf(goal), modelFor(goal), terms)
  const isOpen = staysOpen(goal)
  const hasMoney = Number(goal.valueCzk) > 0
  // A goal of crowns alone waits for no funds.
  const isInvested =
    goal.holdings.some(({ valueCzk }) => Number(valueCzk) > 0) ||
    (hasMoney && plan.parts.cash === 100)

  return (
    <Page
      title={goal.name}
      refreshable
      aside={
        <>
          {isInvested && <HeldMixSection goal={goal} />}
          {!isInvested && isOpen && (
            <MixSection plan={plan} isWaiting={hasMoney} />
          )}
          {hasMoney && <Decisions goalId={goalId} />}
          <SettingsSection goal={goal} />
        </>
      }
      footer={isOpen && hasMoney && <MoneyButtons goal={goal} />}
    >
      <UnderWay goalId={goalId} />
      <ValueSection goal={goal} />
      {goal.dip && <GoalDipSection />}
      {isOpen && <CalmerOffer goal={goal} plan={plan} />}
      {isOpen && goal.track !== 'notStarted' && (
        <TrackSection goal={goal} plan={plan} />
      )}
    </Page>
  )
}
