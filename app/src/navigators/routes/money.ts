import type { RouteList } from '@/types/routes'

export const moneyRoutes: RouteList = {
  Invest: { path: 'invest', load: () => import('@/screens/money/invest') },
  // A checkout returns to these two, so the server knows their paths too.
  Payment: {
    path: 'payments/:paymentId',
    load: () => import('@/screens/money/payment'),
  },
  Recurring: {
    path: 'goals/:goalId/recurring',
    load: () => import('@/screens/money/recurring'),
  },
  Split: { path: 'split', load: () => import('@/screens/money/split') },
  Move: {
    path: 'goals/:goalId/move',
    load: () => import('@/screens/money/move'),
  },
  Withdraw: {
    path: 'goals/:goalId/withdraw',
    load: () => import('@/screens/money/withdraw'),
  },
  Withdrawal: {
    path: 'withdrawals/:withdrawalId',
    load: () => import('@/screens/money/withdrawal'),
  },
}
