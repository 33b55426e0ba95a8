import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Page } from '@/components/common/page'
import { CorrectionsBody } from '@/components/staff/corrections/corrections-body'

export default function Corrections(): ReactElement {
  const { t } = useTranslation('staffCorrections')
  return (
    <Page title={t('title')} full refreshable>
      <CorrectionsBody />
    </Page>
  )
}
