import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { BankAccount } from '@autoinvest/contract/identity'

import { Banner } from '@/components/common/banner'
import { Button } from '@/components/common/button'
import { cancelAccountChange } from '@/lib/api/profile'
import { refreshAll } from '@/lib/queries/client'
import { toast } from '@/lib/toast'

interface Props {
  change: NonNullable<BankAccount['change']>
  onCancelled: () => void
}

/** A change of the payout account that waits for staff, or that they rejected. */
export function AccountChangeStatus({
  change,
  onCancelled,
}: Props): ReactElement {
  const { t } = useTranslation('settings')
  const { status, iban, rejection } = change
  const cancel = useMutation({
    mutationFn: cancelAccountChange,
    // Staff may have approved the change meanwhile, so the toast names the account in force.
    async onSuccess(account) {
      await refreshAll()
      onCancelled()
      toast.success(t('account.cancelled', { iban: account.iban }))
    },
  })
  return (
    <Banner
      tone={status === 'rejected' ? 'warning' : 'info'}
      title={t(`account.${status}.title`)}
      message={t(`account.${status}.message`, { iban, reason: rejection })}
    >
      {status === 'pending_review' && (
        <Button
          label={t('account.cancel')}
          variant="dangerLink"
          compact
          busy={cancel.isPending}
          needsNetwork
          onPress={cancel.mutate}
        />
      )}
    </Banner>
  )
}
