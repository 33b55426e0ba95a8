import { useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import styled from 'styled-components/native'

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
        <Action>
          <Button
            label={t(`identity.${status}.action`)}
            compact
            needsNetwork
            onPress={() => go.to('Identity')}
          />
        </Action>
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

const Action = styled.View`
  margin-top: ${({ theme }) => theme.space.sm}px;
`
