import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { GoalDetail } from '@autoinvest/contract/goals'

import { Amount } from '@/components/common/amount'
import { Column } from '@/components/common/layout'
import { ListRow } from '@/components/common/rows'

import { InterestNote } from '../interest-note'

/** Under the mix of a goal that keeps crowns: what they have earned this month, and at what rate. */
export function GoalInterest({ goal }: { goal: GoalDetail }): ReactElement {
  const { t } = useTranslation('goals')
  return (
    <Column gap="xs">
      {Number(goal.accruedInterestCzk) > 0 && (
        <ListRow
          icon="piggy-bank"
          label={t('crowns.accrued')}
          hint={t('crowns.accruedHint')}
          trailing={
            <Amount value={goal.accruedInterestCzk} places="exact" signed />
          }
        />
      )}
      <InterestNote />
    </Column>
  )
}
