import { useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { space } from '@autoinvest/contract/tokens'

import { Banner } from '@/components/common/banner'
import { Button } from '@/components/common/button'
import { useGo } from '@/hooks/use-go'
import { useRooted } from '@/hooks/use-rooted'
import { profileQuery } from '@/lib/queries/profile'

/** Says why the client cannot pay yet, and what to do. Nothing once approved. */
export function IdentityBanner(): ReactElement | null {
  const { t } = useTranslation('home')
  const go = useGo()
  const { data: profile } = useQuery(profileQuery)
  if (!profile || profile.kycStatus === 'approved') return null
  const status = profile.kycStatus
  return (
    <Banner
      tone={status === 'rejected' ? 'warning' : 'info'}
      icon={status === 'pending_review' ? 'clock' : 'id-card'}
      title={t(`identity.${status}.title`)}
      message={t(`identity.${status}.message`, {
        reason: profile.kycRejection,
      })}
    >
      {status !== 'pending_review' && (
        <Button
          label={t(`identity.${status}.action`)}
          compact
          style={{ marginTop: space.sm }}
          needsNetwork
          onPress={() => go.to('Identity')}
        />
      )}
    </Banner>
  )
}

export function RootedBanner(): ReactElement | null {
  const { t } = useTranslation('home')
  return useRooted() ? (
    <Banner
      tone="danger"
      title={t('rooted.title')}
      message={t('rooted.message')}
    />
  ) : null
}
