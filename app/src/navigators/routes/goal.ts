import type { RouteList } from '@/types/routes'

export const goalRoutes: RouteList = {}
