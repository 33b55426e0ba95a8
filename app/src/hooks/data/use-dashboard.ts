import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useEffect } from 'react'

import type { Dashboard } from '@autoinvest/contract/dashboard'

import { useOnline } from '@/hooks/use-online'
import { useAppDispatch, useAppSelector } from '@/hooks/use-store'
import { ApiError } from '@/lib/api/errors'
import { queryClient } from '@/lib/queries/client'
import { dashboardQuery } from '@/lib/queries/dashboard'
import { dashboardReceived } from '@/store/slices/dashboard'

import { type Ranged, useRanged } from './use-ranged'

export interface DashboardState extends Ranged<Dashboard> {
  /** There is no network, or the server cannot be reached over it. */
  offline: boolean
}

const RETRY_MS = 10_000

const isUnreachable = (error: Error | null): boolean =>
  error instanceof ApiError && error.failure === 'offline'

/** The server's dashboard, and until it answers the stored one. */
export function useDashboard(): DashboardState {
  const dispatch = useAppDispatch()
  const stored = useAppSelector(state => state.dashboard.last)
  const ranged = useRanged(
    range => ({
      ...dashboardQuery(range),
      // No event tells when an unreachable server is back.
      refetchInterval: query => isUnreachable(query.state.error) && RETRY_MS,
    }),
    stored
  )
  const online = useOnline()

  useEffect(() => {
    if (ranged.data) dispatch(dashboardReceived(ranged.data))
  }, [ranged.data, dispatch])

  useFocusEffect(
    useCallback(() => {
      void queryClient.refetchQueries(
        { queryKey: ['dashboard'], type: 'active', stale: true },
        { cancelRefetch: false }
      )
    }, [])
  )

  return { ...ranged, offline: !online || isUnreachable(ranged.error) }
}
