import { useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { ListRow } from '@/components/common/rows'
import { useGo } from '@/hooks/use-go'
import { plansQuery } from '@/lib/queries/payments'
import { splitQuery } from '@/lib/queries/split'

/** Keeps her from starting a second plan for a goal that her one payment already serves. */
export function SharedPlanNote({
  goalId,
}: {
  goalId: string
}): ReactElement | null {
  const { t } = useTranslation('split')
  const go = useGo()
  const hasShare = useQuery(splitQuery).data?.parts.some(
    part => part.goalId === goalId
  )
  const { data: plans } = useQuery({ ...plansQuery(null), enabled: !!hasShare })
  if (!hasShare || !plans?.some(plan => plan.status === 'active')) return null
  return (
    <ListRow
      icon="pie-chart"
      label={t('alreadyShared')}
      onPress={() => go.to('Split')}
    />
  )
}
