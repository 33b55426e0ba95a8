import type { RouteList } from '@/types/routes'

export const activityRoutes: RouteList = {
  Activity: {
    path: 'activity',
    load: () => import('@/screens/activity/activity'),
  },
  Transaction: {
    path: 'activity/:id',
    tab: 'Activity',
    load: () => import('@/screens/activity/transaction'),
  },
  Statement: {
    path: 'statements/:month',
    tab: 'Activity',
    load: () => import('@/screens/activity/statement'),
  },
  YearlySummary: {
    path: 'summaries/:year',
    tab: 'Activity',
    load: () => import('@/screens/activity/yearly-summary'),
  },
  SummaryFile: {
    path: 'summaries/:year/pdf',
    tab: 'Activity',
    load: () => import('@/screens/activity/summary-file'),
  },
}
