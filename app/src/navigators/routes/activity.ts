import type { RouteList } from '@/types/routes'

export const activityRoutes: RouteList = {}
