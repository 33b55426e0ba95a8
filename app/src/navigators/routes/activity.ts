import type { RouteList } from '@/types/routes'

export const activityRoutes: RouteList = {
  Activity: {
    path: 'activity',
    load: () => import('@/screens/activity/activity'),
  },
  Statement: {
    path: 'statements/:month',
    load: () => import('@/screens/activity/statement'),
  },
  YearlySummary: {
    path: 'summaries/:year',
    load: () => import('@/screens/activity/yearly-summary'),
  },
  SummaryFile: {
    path: 'summaries/:year/pdf',
    load: () => import('@/screens/activity/summary-file'),
  },
}
