import type { RouteList } from '@/types/routes'

export const moneyRoutes: RouteList = {}
