import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { Details } from '@autoinvest/contract/details'

import { Banner } from '@/components/common/banner'
import { Button } from '@/components/common/button'
import { useFormat } from '@/hooks/use-format'
import { cancelEmailChange } from '@/lib/api/own-account'
import { refreshAll } from '@/lib/queries/client'

type Props = NonNullable<Details['newEmail']>

export function WaitingEmail({ email, effectiveAt }: Props): ReactElement {
  const { t } = useTranslation('account')
  const format = useFormat()
  const cancel = useMutation({
    mutationFn: cancelEmailChange,
    onSuccess: () => refreshAll(),
  })
  return (
    <Banner
      tone={effectiveAt ? 'warning' : 'info'}
      message={
        effectiveAt
          ? t('email.planned', { email, day: format.day(effectiveAt) })
          : t('email.awaitsCode', { email })
      }
    >
      <Button
        label={t('email.cancel')}
        variant="quiet"
        compact
        needsNetwork
        busy={cancel.isPending}
        onPress={() => cancel.mutate()}
      />
    </Banner>
  )
}
