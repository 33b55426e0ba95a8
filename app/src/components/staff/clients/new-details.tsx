import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { ClientFile } from '@autoinvest/contract/staff-clients'

import { DetailRow } from '@/components/common/rows'
import { useFormat } from '@/hooks/use-format'

/** The document's expiry, and the name and document that wait for a check. */
export function NewDetails({ identity, newDetails }: ClientFile): ReactElement {
  const { t } = useTranslation('staffAccount')
  const format = useFormat()
  return (
    <>
      {identity?.expiresOn && (
        <DetailRow label={t('expiry')} value={format.day(identity.expiresOn)} />
      )}
      {newDetails && (
        <>
          <DetailRow label={t('newName')} value={newDetails.fullName} strong />
          <DetailRow
            label={t('newDocument')}
            value={newDetails.idDocNumber}
            strong
          />
          <DetailRow
            label={t('newExpiry')}
            value={format.day(newDetails.expiresOn)}
            strong
          />
        </>
      )}
    </>
  )
}
