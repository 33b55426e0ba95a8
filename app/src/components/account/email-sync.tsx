import { useQuery } from '@tanstack/react-query'
import { useEffect } from 'react'

import { useAppDispatch } from '@/hooks/use-store'
import { profileQuery } from '@/lib/queries/profile'
import { emailChanged } from '@/store/slices/session'

/** The device knows its owner by her e-mail, so it follows a change made anywhere. */
export function EmailSync(): null {
  const dispatch = useAppDispatch()
  const email = useQuery(profileQuery).data?.email
  useEffect(() => {
    if (email) dispatch(emailChanged(email))
  }, [email, dispatch])
  return null
}
