import { useSuspenseInfiniteQuery } from '@tanstack/react-query'
import { type ReactElement, useEffect } from 'react'
import { useTranslation } from 'react-i18next'

import { Button, IconButton } from '@/components/common/button'
import { EmptyState } from '@/components/common/empty-state'
import { Page } from '@/components/common/page'
import { Section } from '@/components/common/section'
import { useGo } from '@/hooks/use-go'
import { markNoticesRead } from '@/lib/api/notices'
import { queryClient } from '@/lib/queries/client'
import { latestNoticesQuery, noticesQuery } from '@/lib/queries/notices'

import { NoticeRow } from './notice-row'

export function NoticesBody(): ReactElement {
  const { t } = useTranslation('settings')
  const go = useGo()
  const list = useSuspenseInfiniteQuery(noticesQuery)
  const notices = list.data.pages.flatMap(page => page.items)
  const newestUnread = notices.find(notice => !notice.read)?.id

  useEffect(() => {
    if (!newestUnread) return
    // Only the bell is read again, so the list keeps showing what was new.
    markNoticesRead(newestUnread).then(
      () => queryClient.invalidateQueries(latestNoticesQuery),
      () => {}
    )
  }, [newestUnread])

  return (
    <Page
      title={t('notices.title')}
      plain
      refreshable
      actions={
        <IconButton
          icon="sliders"
          label={t('preferences.title')}
          onPress={() => go.to('NoticePreferences')}
        />
      }
    >
      <Section gap="none">
        {notices.length === 0 && (
          <EmptyState
            icon="bell"
            title={t('notices.empty')}
            hint={t('notices.emptyHint')}
          />
        )}
        {notices.map(notice => (
          <NoticeRow key={notice.id} notice={notice} />
        ))}
        {list.hasNextPage && (
          <Button
            label={t('notices.older')}
            variant="link"
            busy={list.isFetchingNextPage}
            onPress={list.fetchNextPage}
          />
        )}
      </Section>
    </Page>
  )
}
