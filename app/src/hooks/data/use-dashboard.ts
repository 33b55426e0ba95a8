import { useFocusEffect } from '@react-navigation/native'
import { useQuery } from '@tanstack/react-query'
import { useCallback, useEffect, useState } from 'react'

import type { ChartRange, Dashboard } from '@autoinvest/contract/dashboard'

import { useOnline } from '@/hooks/use-online'
import { useAppDispatch, useAppSelector } from '@/hooks/use-store'
import { ApiError } from '@/lib/api/errors'
import { queryClient } from '@/lib/queries/client'
import { dashboardQuery } from '@/lib/queries/dashboard'
import { dashboardReceived } from '@/store/slices/dashboard'

export interface DashboardState {
  /** The server's reply, or else the stored one. */
  dashboard: Dashboard | null
  /** There is no network, or the server cannot be reached over it. */
  offline: boolean
  error: Error | null
  retry: () => void
  range: ChartRange
  setRange: (range: ChartRange) => void
}

const RETRY_MS = 10_000

const isUnreachable = (error: Error | null): boolean =>
  error instanceof ApiError && error.failure === 'offline'

export function useDashboard(): DashboardState {
  const dispatch = useAppDispatch()
  const stored = useAppSelector(state => state.dashboard.last)
  const [range, setRange] = useState(stored?.range ?? 'All')
  const { data, error, refetch } = useQuery({
    ...dashboardQuery(range),
    // No event tells when an unreachable server is back.
    refetchInterval: query => isUnreachable(query.state.error) && RETRY_MS,
  })
  const online = useOnline()

  useEffect(() => {
    if (data) dispatch(dashboardReceived(data))
  }, [data, dispatch])

  useFocusEffect(
    useCallback(() => {
      void queryClient.refetchQueries(
        { queryKey: ['dashboard'], type: 'active', stale: true },
        { cancelRefetch: false }
      )
    }, [])
  )

  const dashboard = data ?? stored
  return {
    dashboard,
    offline: !online || isUnreachable(error),
    error,
    retry: useCallback(() => void refetch(), [refetch]),
    // A range that could not be loaded is not shown as chosen.
    range: error && dashboard ? dashboard.range : range,
    setRange,
  }
}
