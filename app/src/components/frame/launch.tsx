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

interface Props extends PropsWithChildren {
  /** Loads a returning client's first screen, so that no skeleton flashes. */
  beforeSignedIn: () => Promise<void>
}

/** Holds the app back until its stored state and its language are in place. */
export function Launch({ beforeSignedIn, children }: Props): ReactNode {
  const [resumed, setResumed] = useState(false)
  const [spoken, setSpoken] = useState(false)
  const language = useAppSelector(state => state.preferences.language)

  useEffect(() => {
    watchConnection()
    void resumeSession().then(async signedIn => {
      if (signedIn) await beforeSignedIn()
      setResumed(true)
    })
  }, [beforeSignedIn])

  useEffect(() => {
    if (!resumed) return
    void i18n
      .changeLanguage(language ?? deviceLanguage())
      .then(() => setSpoken(true))
  }, [resumed, language])

  return spoken ? children : null
}
