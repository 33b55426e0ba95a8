import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { DealerDocument } from '@autoinvest/contract/documents'

import { ListRow } from '@/components/common/rows'
import { useFormat } from '@/hooks/use-format'
import { useGo } from '@/hooks/use-go'

interface Props {
  document: DealerDocument
  acceptedAt?: string
}

export function DocumentRow({ document, acceptedAt }: Props): ReactElement {
  const { t } = useTranslation('account')
  const format = useFormat()
  const go = useGo()
  const { id, kind, fundName, version, validFrom, placeholder } = document
  const facts = [
    placeholder
      ? t('documents.placeholder')
      : t('documents.version', { version, day: format.day(validFrom) }),
    acceptedAt && t('documents.acceptedOn', { day: format.day(acceptedAt) }),
  ]
  return (
    <ListRow
      icon="document"
      label={fundName ?? t(`documents.kinds.${kind}`)}
      hint={facts.filter(Boolean).join(' · ')}
      onPress={() => go.to('Document', { id })}
    />
  )
}
