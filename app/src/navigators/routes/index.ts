import type { RouteList } from '@/types/routes'

import { accountRoutes } from './account'
import { activityRoutes } from './activity'
import { goalRoutes } from './goal'
import { moneyRoutes } from './money'

export const routes: RouteList = {
  ...accountRoutes,
  ...goalRoutes,
  ...moneyRoutes,
  ...activityRoutes,
}
