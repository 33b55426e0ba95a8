import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Page } from '@/components/common/page'
import { ModelList } from '@/components/staff/models/model-list'

export default function Models(): ReactElement {
  const { t } = useTranslation('staffAlgorithm')
  return (
    <Page title={t('models.title')} full refreshable>
      <ModelList />
    </Page>
  )
}
