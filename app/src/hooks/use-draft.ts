import { type Dispatch, type SetStateAction, useEffect, useState } from 'react'

import { drafts } from '@/lib/device/drafts'

import { useAppSelector } from './use-store'

/** State that outlasts a reload of the page, and ends when she leaves the screen. */
export function useDraft<Value>(
  name: string,
  initial: Value
): [Value, Dispatch<SetStateAction<Value>>] {
  const owner = useAppSelector(state => state.session.email)
  const key = `${owner}:${name}`
  const [value, setValue] = useState(
    () => (drafts.read(key) as Value | null) ?? initial
  )
  useEffect(() => {
    drafts.keep(key, value)
    return () => drafts.drop(key)
  }, [key, value])
  return [value, setValue]
}
