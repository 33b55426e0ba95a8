import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Page } from '@/components/common/page'
import { Importer } from '@/components/staff/bank/importer'

export default function Imports(): ReactElement {
  const { t } = useTranslation('staffBank')
  return (
    <Page title={t('imports.title')} full>
      <Importer />
    </Page>
  )
}
