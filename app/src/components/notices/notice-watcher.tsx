import { useQuery } from '@tanstack/react-query'
import { useEffect } from 'react'

import type { ClientNotice } from '@autoinvest/contract/notices'

import { useOpenLink } from '@/hooks/use-open-link'
import { useAppDispatch, useAppSelector } from '@/hooks/use-store'
import { notifications } from '@/lib/device/notifications'
import { queryClient } from '@/lib/queries/client'
import { latestNoticesQuery } from '@/lib/queries/notices'
import { noticesSeen } from '@/store/slices/account'

const POLL_MS = 60_000

async function announce(notices: ClientNotice[]): Promise<void> {
  if (notices.length === 0 || !(await notifications.ask())) return
  for (const { title, text, link } of notices)
    await notifications.show(title, text, link)
}

/** Turns new notices into local notifications, while the app runs. */
export function NoticeWatcher(): null {
  const dispatch = useAppDispatch()
  const open = useOpenLink()
  const lastSeen = useAppSelector(state => state.account.lastNoticeId)
  const { data } = useQuery({ ...latestNoticesQuery, refetchInterval: POLL_MS })

  useEffect(() => notifications.onPress(open), [open])

  useEffect(() => {
    if (!data) return
    // Ids grow with time.
    const newest = data.items[0]?.id ?? ''
    if (lastSeen !== null && newest <= lastSeen) return
    dispatch(noticesSeen(newest))
    // What came before this device's first sign-in is no news.
    if (lastSeen === null) return
    const fresh = data.items.filter(({ id, read }) => id > lastSeen && !read)
    void announce(fresh.filter(notice => notice.announce).reverse())
    // What a notice tells of has changed the screen too.
    void queryClient.invalidateQueries(
      { predicate: query => query.queryKey[0] !== 'notices' },
      { cancelRefetch: false }
    )
  }, [data, lastSeen, dispatch])

  return null
}
