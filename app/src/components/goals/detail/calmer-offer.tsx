import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { Goal } from '@autoinvest/contract/goals'
import { leastCrowns } from '@autoinvest/core/advice/crowns'
import { tenthsText } from '@autoinvest/core/advice/mix'
import type { Plan } from '@autoinvest/core/advice/plan'

import { Banner } from '@/components/common/banner'
import { Button } from '@/components/common/button'
import { Section } from '@/components/common/section'
import { useAdvice } from '@/hooks/data/use-advice'
import { useFormat } from '@/hooks/use-format'
import { useGo } from '@/hooks/use-go'

/** Offers more crowns to a goal that could fall further than she can bear. It changes nothing itself. */
export function CalmerOffer({
  goal,
  plan,
}: {
  goal: Goal
  plan: Plan
}): ReactElement | null {
  const { t } = useTranslation('goals')
  const go = useGo()
  const format = useFormat()
  const { saver, terms, modelFor } = useAdvice()
  if (!saver || plan.badYearShare <= saver.bearableFall) return null
  const tenths = leastCrowns(modelFor(goal), saver.bearableFall, terms)
  const figures = {
    share: format.percent(tenths / 10),
    fall: format.percent(plan.badYearShare, { places: 1 }),
    limit: format.percent(saver.bearableFall),
  }
  return (
    <Section>
      <Banner
        icon="shield"
        message={`${t('crowns.tooMuch', figures)} ${t('crowns.offer', figures)}`}
      >
        <Button
          label={t('crowns.seeChange')}
          variant="link"
          compact
          onPress={() =>
            go.to('GoalFlow', {
              goalId: goal.id,
              crownShare: tenthsText(tenths),
            })
          }
        />
      </Banner>
    </Section>
  )
}
