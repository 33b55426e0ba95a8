import {
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useState,
} from 'react'

import { useAppSelector } from '@/hooks/use-store'
import { watchConnection } from '@/lib/device/connection'
import { deviceLanguage, i18n } from '@/lib/lang'
import { resumeSession } from '@/store/session'

/** Holds the app back until its stored state and its language are in place. */
export function Launch({ children }: PropsWithChildren): ReactNode {
  const [resumed, setResumed] = useState(false)
  const [spoken, setSpoken] = useState(false)
  const language = useAppSelector(state => state.preferences.language)

  useEffect(() => {
    watchConnection()
    void resumeSession().then(() => setResumed(true))
  }, [])

  useEffect(() => {
    if (!resumed) return
    void i18n
      .changeLanguage(language ?? deviceLanguage())
      .then(() => setSpoken(true))
  }, [resumed, language])

  return spoken ? children : null
}
