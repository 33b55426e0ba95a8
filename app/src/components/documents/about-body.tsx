import { useSuspenseQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Page } from '@/components/common/page'
import { ListRow } from '@/components/common/rows'
import { Section } from '@/components/common/section'
import { ContactRows } from '@/components/help/contact-rows'
import { aboutQuery } from '@/lib/queries/own-account'

import { DocumentRow } from './document-row'
import { FundDocuments } from './fund-documents'

export function AboutBody(): ReactElement {
  const { t } = useTranslation('account')
  const { data: about } = useSuspenseQuery(aboutQuery)
  const agreements = about.documents.filter(({ isin }) => !isin)
  return (
    <Page title={t('about.title')}>
      <Section title={about.name} hint={about.address} gap="none">
        <ListRow icon="bank" label={t('about.id')} hint={about.companyId} />
        {about.licence && (
          <ListRow
            icon="shield"
            label={t('about.licence')}
            hint={about.licence}
          />
        )}
        <ContactRows />
      </Section>
      {agreements.length > 0 && (
        <Section title={t('documents.title')} gap="none">
          {agreements.map(document => (
            <DocumentRow key={document.id} document={document} />
          ))}
        </Section>
      )}
      <FundDocuments documents={about.documents} />
    </Page>
  )
}
