import { useQuery } from '@tanstack/react-query'
import { useEffect, useRef } from 'react'

import type { Locale } from '@autoinvest/contract/text'

import { useLanguage } from '@/hooks/use-language'
import { useOnline } from '@/hooks/use-online'
import { useAppDispatch, useAppSelector } from '@/hooks/use-store'
import { changeProfile } from '@/lib/api/profile'
import { queryClient, refreshAll } from '@/lib/queries/client'
import { profileQuery } from '@/lib/queries/profile'
import { accountLanguageSent } from '@/store/slices/language'
import { accountLanguageRead } from '@/store/slices/preferences'

async function saveLanguage(locale: Locale): Promise<void> {
  const profile = await changeProfile({ locale })
  // A read that set out earlier would bring the old language back.
  await queryClient.cancelQueries(profileQuery)
  queryClient.setQueryData(profileQuery.queryKey, profile)
}

/** The app speaks the account's language, and changes that only when she picks one. */
export function LanguageSync(): null {
  const dispatch = useAppDispatch()
  const online = useOnline()
  const unsent = useAppSelector(state => state.language.unsent)
  const { data: profile } = useQuery(profileQuery)
  const saved = profile?.localeChosen ? profile.locale : null

  useEffect(() => {
    if (!unsent || !online) return
    // A failure is tried again on reconnecting, or at the next launch.
    saveLanguage(unsent).then(
      () => dispatch(accountLanguageSent(unsent)),
      () => {}
    )
  }, [unsent, online, dispatch])

  useEffect(() => {
    if (saved && !unsent) dispatch(accountLanguageRead(saved))
  }, [saved, unsent, dispatch])

  // The server's texts on screen are in the old language too.
  const language = useLanguage()
  const readIn = useRef(language)
  useEffect(() => {
    if (readIn.current === language) return
    readIn.current = language
    void refreshAll()
  }, [language])

  return null
}
