import { useMutation } from '@tanstack/react-query'
import { randomUUID } from 'expo-crypto'
import { useTranslation } from 'react-i18next'

import type { Goal, GoalDetail } from '@autoinvest/contract/goals'
import { tenthsText } from '@autoinvest/core/advice/mix'

import { useDraft } from '@/hooks/use-draft'
import { useGo } from '@/hooks/use-go'
import { createGoal, editGoal } from '@/lib/api/goals'
import { queryClient, refreshAll } from '@/lib/queries/client'
import { goalQuery } from '@/lib/queries/goals'
import { toast } from '@/lib/toast'
import { type Draft, editOf, plannedOf } from '@/lib/utils/goal-draft'

import type { Choice } from './use-proposal'

export interface GoalSave {
  send: () => void
  busy: boolean
  error: Error | null
}

/** Creates the goal, or sends what differs from the saved one, and opens its page. */
export function useSaveGoal(
  draftName: string,
  draft: Draft,
  { initial, monthly, expected, crownTenths, ...choice }: Choice,
  goal?: Goal
): GoalSave {
  const { t } = useTranslation('goals')
  const go = useGo()
  // Kept with the draft, so that a reload after a lost reply makes no second goal.
  const [keys, setKeys] = useDraft<Record<string, string>>(
    `${draftName}:keys`,
    {}
  )
  const chosen = {
    ...choice,
    crownShare: tenthsText(crownTenths),
    name: draft.name.trim(),
  }
  const wanted = {
    ...chosen,
    plannedMonthlyCzk: monthly,
    plannedInitialCzk: initial,
    ...(draft.dip && { dip: true }),
  }

  const request = (key: string): Promise<GoalDetail> =>
    goal
      ? editGoal(goal.id, {
          ...editOf(goal, {
            ...chosen,
            plannedMonthlyCzk: plannedOf(goal, monthly),
          }),
          ...(draft.replaces && { plannedInitialCzk: null }),
        })
      : createGoal(wanted, key)

  const save = useMutation({
    mutationFn: request,
    onSuccess: saved => {
      const goalId = saved.id
      queryClient.setQueryData(goalQuery(goalId).queryKey, saved)
      void refreshAll()
      toast.hide()
      if (!goal) return go.replace('GoalDetail', { goalId })
      toast.success(t('flow.changesSaved'))
      go.backTo('GoalDetail', { goalId })
    },
  })

  function send(): void {
    const text = JSON.stringify(wanted)
    const key = keys[text] ?? randomUUID()
    setKeys({ ...keys, [text]: key })
    save.mutate(key)
  }
  return { send, busy: save.isPending || save.isSuccess, error: save.error }
}
