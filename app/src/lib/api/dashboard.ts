import type { ChartRange, Dashboard } from '@autoinvest/contract/dashboard'

import { api } from './client'

export const getDashboard = (range: ChartRange): Promise<Dashboard> =>
  api.get('/dashboard', { range })
