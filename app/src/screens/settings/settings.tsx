import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Page } from '@/components/common/page'
import { AppSections } from '@/components/settings/app-sections'
import { ClientSection } from '@/components/settings/client-section'
import { InvestingSection } from '@/components/settings/investing-section'
import { LinkGroup } from '@/components/settings/link-group'
import { SecuritySection } from '@/components/settings/security-section'

/** Nothing here waits for the server, so signing out works offline too. */
export default function Settings(): ReactElement {
  const { t } = useTranslation()
  return (
    <Page title={t('tabs.Settings')} aside={<AppSections />}>
      <ClientSection />
      <InvestingSection />
      <SecuritySection />
      <LinkGroup name="account" />
    </Page>
  )
}
