import { useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'

import { IdentityBanner, RootedBanner } from '@/components/account/banners'
import { OfflineBanner } from '@/components/common/banner'
import { IconBadge } from '@/components/common/icon'
import { ListRow } from '@/components/common/rows'
import { Section } from '@/components/common/section'
import { useAppSelector } from '@/hooks/use-store'
import { profileQuery } from '@/lib/queries/profile'

export function ClientSection(): ReactElement {
  const email = useAppSelector(state => state.session.email) ?? ''
  const { data: profile } = useQuery(profileQuery)
  return (
    <Section gap="md">
      <ListRow
        leading={<IconBadge name="user" size={48} />}
        label={profile?.fullName ?? email}
        hint={profile?.fullName ? email : undefined}
      />
      <OfflineBanner />
      <RootedBanner />
      <IdentityBanner />
    </Section>
  )
}
