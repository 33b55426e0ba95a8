import type { Page } from '@autoinvest/contract/common'
import type { ChartRange, Performance } from '@autoinvest/contract/dashboard'
import type { GoalChoices } from '@autoinvest/contract/goal-advice'
import type {
  Goal,
  GoalDetail,
  GoalEdit,
  NewGoal,
} from '@autoinvest/contract/goals'

import { api } from './client'

export const getGoals = (): Promise<Page<Goal>> => api.get('/goals')

export const getGoal = (goalId: string): Promise<GoalDetail> =>
  api.get(`/goals/${encodeURIComponent(goalId)}`, undefined, { inline: true })

export const getGoalChoices = (): Promise<GoalChoices> =>
  api.get('/goals/choices')

export const createGoal = (
  goal: NewGoal,
  idempotencyKey: string
): Promise<GoalDetail> => api.post('/goals', goal, { idempotencyKey })

export const editGoal = (goalId: string, edit: GoalEdit): Promise<GoalDetail> =>
  api.patch(`/goals/${goalId}`, edit)

export const deleteGoal = (goalId: string): Promise<GoalDetail> =>
  api.delete(`/goals/${goalId}`)

export const getGoalPerformance = (
  goalId: string,
  range: ChartRange
): Promise<Performance> => api.get(`/goals/${goalId}/performance`, { range })
