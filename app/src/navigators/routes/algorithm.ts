import type { RouteList } from '@/types/routes'

export const algorithmRoutes: RouteList = {}
