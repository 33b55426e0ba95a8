import { useSuspenseQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/button'
import { EmptyState } from '@/components/common/empty-state'
import { Page } from '@/components/common/page'
import { Section } from '@/components/common/section'
import { useGo } from '@/hooks/use-go'
import { profileQuery } from '@/lib/queries/profile'

import { IdentityForm } from './identity-form'

export function IdentityCheck(): ReactElement {
  const { t } = useTranslation(['auth', 'common', 'home'])
  const go = useGo()
  const { data: profile } = useSuspenseQuery(profileQuery)
  const status = profile.kycStatus
  if (status === 'none' || status === 'rejected')
    return <IdentityForm profile={profile} />
  return (
    <Page title={t('identity.title')} plain>
      <Section>
        <EmptyState
          icon={status === 'approved' ? 'shield' : 'clock'}
          title={t(`home:identity.${status}.title`)}
          hint={t(`home:identity.${status}.message`)}
        >
          <Button
            label={t('common:continue')}
            onPress={() =>
              profile.riskScore === null
                ? go.replace('Questionnaire')
                : go.to('Home')
            }
          />
        </EmptyState>
      </Section>
    </Page>
  )
}
