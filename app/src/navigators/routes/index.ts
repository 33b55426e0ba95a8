import type { RouteList } from '@/types/routes'

import { accountRoutes } from './account'
import { activityRoutes } from './activity'
import { algorithmRoutes } from './algorithm'
import { goalRoutes } from './goal'
import { moneyRoutes } from './money'

export const routes: RouteList = {
  ...accountRoutes,
  ...goalRoutes,
  ...algorithmRoutes,
  ...moneyRoutes,
  ...activityRoutes,
}
