import { useMutation, useSuspenseQuery } from '@tanstack/react-query'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { OfflineBanner } from '@/components/common/banner'
import { Button } from '@/components/common/button'
import { Card } from '@/components/common/layout'
import { Page } from '@/components/common/page'
import { Section } from '@/components/common/section'
import { Text } from '@/components/common/text'
import { useConfirmation } from '@/hooks/use-confirmation'
import { revealBankAccount } from '@/lib/api/profile'
import { bankAccountQuery, profileQuery } from '@/lib/queries/profile'
import { inFours } from '@/lib/utils/iban'

import { AccountChange } from './account-change'
import { AccountChangeStatus } from './account-change-status'

function AccountView({ onChange }: { onChange: () => void }): ReactElement {
  const { t } = useTranslation('settings')
  const confirm = useConfirmation()
  const { data: masked } = useSuspenseQuery(bankAccountQuery)
  const { data: profile } = useSuspenseQuery(profileQuery)
  // A mutation, so that the whole number is gone once the screen closes.
  const reveal = useMutation({
    gcTime: 0,
    async mutationFn() {
      const confirmation = await confirm(t('account.showPurpose'))
      return confirmation ? revealBankAccount(confirmation) : null
    },
  })
  const { iban, change } = reveal.data ?? masked
  const show = reveal.data ? inFours : String

  return (
    <Page
      title={t('account.title')}
      plain
      footer={
        <>
          {!reveal.data && (
            <Button
              label={t('account.show')}
              icon="eye"
              busy={reveal.isPending}
              needsNetwork
              onPress={reveal.mutate}
            />
          )}
          {profile.kycStatus === 'approved' && (
            <Button
              label={t('account.change')}
              variant="quiet"
              needsNetwork
              onPress={onChange}
            />
          )}
        </>
      }
    >
      <Section>
        <OfflineBanner />
        <Text color="secondary">{t('account.lead')}</Text>
        <Card>
          <Text variant="label" color="secondary">
            {t(
              profile.kycStatus === 'approved'
                ? 'account.verified'
                : 'account.unverified'
            )}
          </Text>
          <Text variant="heading" selectable>
            {show(iban)}
          </Text>
        </Card>
        {change && (
          <AccountChangeStatus
            change={{ ...change, iban: show(change.iban) }}
            onCancelled={reveal.reset}
          />
        )}
      </Section>
    </Page>
  )
}

export function PayoutAccount(): ReactElement {
  const [changing, setChanging] = useState(false)
  return changing ? (
    <AccountChange onClose={() => setChanging(false)} />
  ) : (
    <AccountView onChange={() => setChanging(true)} />
  )
}
