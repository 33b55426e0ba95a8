import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Page } from '@/components/common/page'
import { DocumentShelf } from '@/components/staff/documents/document-shelf'

export default function Documents(): ReactElement {
  const { t } = useTranslation('staffAccount')
  return (
    <Page title={t('documents.title')} full refreshable>
      <DocumentShelf />
    </Page>
  )
}
