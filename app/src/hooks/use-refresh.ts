import { useCallback, useState } from 'react'

import { refreshAll } from '@/lib/queries/client'

export interface Refresh {
  refreshing: boolean
  onRefresh: () => void
}

/** The state of a refresh that the saver asked for. */
export function useRefresh(): Refresh {
  const [refreshing, setRefreshing] = useState(false)
  const onRefresh = useCallback(() => {
    setRefreshing(true)
    void refreshAll().finally(() => setRefreshing(false))
  }, [])
  return { refreshing, onRefresh }
}
