import { queryOptions } from '@tanstack/react-query'

import {
  getCustody,
  getDipSettings,
  getHouse,
  getTradingSettings,
  getWorkingDay,
} from '@/lib/api/operations'

export const workingDayQuery = queryOptions({
  queryKey: ['staff', 'today'],
  queryFn: getWorkingDay,
  staleTime: 0,
})

export const houseQuery = queryOptions({
  queryKey: ['staff', 'house'],
  queryFn: getHouse,
  staleTime: 0,
})

export const custodyQuery = queryOptions({
  queryKey: ['staff', 'custody'],
  queryFn: getCustody,
})

export const tradingSettingsQuery = queryOptions({
  queryKey: ['staff', 'settings'],
  queryFn: getTradingSettings,
})

export const dipSettingsQuery = queryOptions({
  queryKey: ['staff', 'dip'],
  queryFn: getDipSettings,
})
