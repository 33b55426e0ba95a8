import { useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { CopyRow } from '@/components/common/copy-row'
import { aboutQuery } from '@/lib/queries/own-account'

/** The ways to reach the dealer that need no sign-in. */
export function ContactRows(): ReactElement {
  const { t } = useTranslation('account')
  const { email, phone } = useQuery(aboutQuery).data ?? {}
  return (
    <>
      {email && <CopyRow label={t('email.label')} value={email} />}
      {phone && <CopyRow label={t('phone.label')} value={phone} />}
    </>
  )
}
