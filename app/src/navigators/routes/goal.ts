import type { RouteList } from '@/types/routes'

export const goalRoutes: RouteList = {
  Questionnaire: {
    path: 'questionnaire',
    load: () => import('@/screens/goals/questionnaire'),
  },
  GoalFlow: {
    path: 'goals/plan',
    load: () => import('@/screens/goals/goal-flow'),
  },
  Dip: { path: 'dip', load: () => import('@/screens/goals/dip') },
  DipFile: { path: 'dip/:id', load: () => import('@/screens/goals/dip-file') },
  GoalDetail: {
    path: 'goals/:goalId',
    load: () => import('@/screens/goals/goal-detail'),
  },
}
