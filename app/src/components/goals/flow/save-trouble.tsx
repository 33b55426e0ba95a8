import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Banner, OfflineBanner } from '@/components/common/banner'
import { useOnline } from '@/hooks/use-online'
import { isWorthRetrying, messageOf } from '@/lib/api/errors'

/** Says why a goal is not saved. It stays, where a toast would pass. */
export function SaveTrouble({
  error,
}: {
  error: Error | null
}): ReactElement | null {
  const { t } = useTranslation('goals')
  if (!useOnline()) return <OfflineBanner />
  return (
    error && (
      <Banner
        tone="danger"
        message={isWorthRetrying(error) ? t('flow.notSaved') : messageOf(error)}
      />
    )
  )
}
