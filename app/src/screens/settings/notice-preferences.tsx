import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Page } from '@/components/common/page'
import { NoticeSwitches } from '@/components/settings/notice-switches'

export default function NoticePreferences(): ReactElement {
  const { t } = useTranslation('settings')
  return (
    <Page title={t('preferences.title')}>
      <NoticeSwitches />
    </Page>
  )
}
