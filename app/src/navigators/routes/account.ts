import type { RouteList } from '@/types/routes'

export const accountRoutes: RouteList = {}
