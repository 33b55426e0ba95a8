import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { DealerDocument } from '@autoinvest/contract/documents'

import { Section } from '@/components/common/section'

import { DocumentRow } from './document-row'

interface Props {
  documents: DealerDocument[]
}

export function FundDocuments({ documents }: Props): ReactElement {
  const { t } = useTranslation('account')
  const ofFunds = documents.filter(({ isin }) => isin)
  return (
    <Section
      title={t('documents.funds')}
      hint={t(ofFunds.length > 0 ? 'documents.fundsHint' : 'documents.none')}
      gap="none"
    >
      {ofFunds.map(document => (
        <DocumentRow key={document.id} document={document} />
      ))}
    </Section>
  )
}
