import { useEffect } from 'react'

import { useOnline } from '@/hooks/use-online'
import { useAppSelector } from '@/hooks/use-store'
import { uploadPlanned } from '@/store/planned-upload'

/** Hands the server the planned amounts that an earlier version kept on the device. */
export function PlannedUpload(): null {
  const online = useOnline()
  const hasAny = useAppSelector(state => Object.keys(state.planned).length > 0)
  useEffect(() => {
    // What fails stays stored, for the next connection or launch.
    if (online && hasAny) uploadPlanned().catch(() => {})
  }, [online, hasAny])
  return null
}
