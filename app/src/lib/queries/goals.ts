import {
  queryOptions,
  type UseQueryOptions,
  type UseSuspenseQueryOptions,
} from '@tanstack/react-query'

import type { ChartRange, Performance } from '@autoinvest/contract/dashboard'
import type { GoalDetail } from '@autoinvest/contract/goals'

import {
  getGoal,
  getGoalChoices,
  getGoalPerformance,
  getGoals,
} from '@/lib/api/goals'
import { getQuestionnaire } from '@/lib/api/questionnaire'

export const goalsQuery = queryOptions({
  queryKey: ['goals'],
  queryFn: getGoals,
})

export const goalQuery = (
  goalId: string
): UseSuspenseQueryOptions<GoalDetail> => ({
  queryKey: ['goal', goalId],
  queryFn: () => getGoal(goalId),
})

export const goalChoicesQuery = queryOptions({
  queryKey: ['goal-choices'],
  queryFn: getGoalChoices,
})

export const questionnaireQuery = queryOptions({
  queryKey: ['questionnaire'],
  queryFn: getQuestionnaire,
})

export const goalPerformanceQuery = (
  goalId: string,
  range: ChartRange
): UseQueryOptions<Performance> => ({
  queryKey: ['goal', goalId, range],
  queryFn: () => getGoalPerformance(goalId, range),
})
