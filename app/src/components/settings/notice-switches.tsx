import { useMutation, useQuery, useSuspenseQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import {
  NOTICE_TOPICS,
  type NoticePreferences as Preferences,
} from '@autoinvest/contract/notices'

import { OfflineBanner } from '@/components/common/banner'
import { SwitchRow } from '@/components/common/switch-row'
import { Section } from '@/components/common/section'
import { Text } from '@/components/common/text'
import { useOnline } from '@/hooks/use-online'
import { changeNoticePreferences } from '@/lib/api/notices'
import { notifications } from '@/lib/device/notifications'
import { queryClient } from '@/lib/queries/client'
import { noticePreferencesQuery } from '@/lib/queries/notices'
import { toast } from '@/lib/toast'

export function NoticeSwitches(): ReactElement {
  const { t } = useTranslation('settings')
  const online = useOnline()
  const { data: saved } = useSuspenseQuery(noticePreferencesQuery)
  const permission = useQuery({
    queryKey: ['notices', 'allowed'],
    queryFn: notifications.allowed,
    staleTime: 0,
  })
  const { mutate, isPending, variables } = useMutation({
    scope: { id: 'notice-preferences' },
    async mutationFn(change: Partial<Preferences>) {
      if (change.phone && notifications.supported) {
        if (!(await notifications.ask()))
          return toast.error(t('preferences.denied'))
        await permission.refetch()
      }
      queryClient.setQueryData(
        noticePreferencesQuery.queryKey,
        await changeNoticePreferences(change)
      )
    },
  })
  const shown = {
    ...saved,
    phone: saved.phone && (!notifications.supported || !!permission.data),
    ...(isPending && variables),
  }
  const row = (name: keyof Preferences, hint?: string): ReactElement => (
    <SwitchRow
      key={name}
      label={t(`preferences.${name}`)}
      hint={hint}
      value={shown[name]}
      disabled={!online}
      onChange={on => mutate({ [name]: on })}
    />
  )

  return (
    <>
      <Section title={t('preferences.how')} gap="none">
        <OfflineBanner />
        {row('email')}
        {row('phone', t('preferences.phoneHint'))}
      </Section>
      <Section title={t('preferences.what')} gap="none">
        {NOTICE_TOPICS.map(topic => row(topic))}
      </Section>
      <Section>
        <Text color="secondary">{t('preferences.always')}</Text>
      </Section>
    </>
  )
}
