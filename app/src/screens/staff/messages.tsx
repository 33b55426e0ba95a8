import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Page } from '@/components/common/page'
import { ThreadQueue } from '@/components/staff/help/thread-queue'

export default function Messages(): ReactElement {
  const { t } = useTranslation('staffAccount')
  return (
    <Page title={t('messages.title')} full refreshable>
      <ThreadQueue />
    </Page>
  )
}
