import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Page } from '@/components/common/page'

export default function Welcome(): ReactElement {
  const { t } = useTranslation()
  return <Page title={t('appName')} />
}
