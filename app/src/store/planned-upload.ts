import { editGoal, getGoals } from '@/lib/api/goals'
import { refreshAll } from '@/lib/queries/client'
import { staysOpen } from '@/lib/utils/goal-state'

import { store } from './index'
import { type Planned, plannedSettled } from './slices/planned'

/** What the server has learnt since, from a plan or from another device, stands. */
export async function uploadPlanned(): Promise<void> {
  const { items: goals } = await getGoals()
  const stored: Record<string, Planned> = store.getState().planned
  for (const [goalId, planned] of Object.entries(stored)) {
    const goal = goals.find(({ id }) => id === goalId)
    const isUnplanned =
      goal && !goal.plannedMonthlyCzk && Number(goal.monthlyCzk) === 0
    if (isUnplanned && staysOpen(goal)) {
      await editGoal(goalId, {
        plannedMonthlyCzk: planned.monthly,
        plannedInitialCzk: planned.initial,
      })
    }
    store.dispatch(plannedSettled(goalId))
  }
  await refreshAll()
}
