import Home from '@/screens/home/dashboard'
import Welcome from '@/screens/home/welcome'
import type { RouteList } from '@/types/routes'

import { accountRoutes } from './account'
import { activityRoutes } from './activity'
import { algorithmRoutes } from './algorithm'
import { goalRoutes } from './goal'
import { moneyRoutes } from './money'

/** The two first screens are in the first bundle, so they never wait. */
export const firstScreens = { Welcome, Home }

export const routes: RouteList = {
  ...accountRoutes,
  ...goalRoutes,
  ...algorithmRoutes,
  ...moneyRoutes,
  ...activityRoutes,
}
