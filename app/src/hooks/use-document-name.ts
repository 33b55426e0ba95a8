import { useTranslation } from 'react-i18next'

import type { DocumentSubject } from '@autoinvest/contract/documents'

export function useDocumentName(): (document: DocumentSubject) => string {
  const { t } = useTranslation('account')
  return ({ kind, fundName }) =>
    [t(`documents.kinds.${kind}`), fundName].filter(Boolean).join(': ')
}
