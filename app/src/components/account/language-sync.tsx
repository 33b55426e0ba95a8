import { useQuery } from '@tanstack/react-query'
import { useEffect } from 'react'

import { useOnline } from '@/hooks/use-online'
import { useAppSelector } from '@/hooks/use-store'
import { changeProfile } from '@/lib/api/profile'
import { refreshAll } from '@/lib/queries/client'
import { profileQuery } from '@/lib/queries/profile'

/** Mail and statements follow a language chosen here, also if it was chosen offline. */
export function LanguageSync(): null {
  const locale = useAppSelector(state => state.preferences.language)
  const known = useQuery(profileQuery).data?.locale
  const online = useOnline()

  useEffect(() => {
    if (!online || !locale || !known || locale === known) return
    // The server's texts on screen are in the old language too.
    changeProfile({ locale }).then(refreshAll, () => {})
  }, [locale, known, online])

  return null
}
