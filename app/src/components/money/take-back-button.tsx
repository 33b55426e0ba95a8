import { useMutation } from '@tanstack/react-query'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/button'
import { ConfirmDialog } from '@/components/common/confirm-dialog'
import { refreshAll } from '@/lib/queries/client'

interface Props {
  subject: 'bankOrder' | 'withdrawal'
  send: () => Promise<unknown>
}

/** Cancels something that is under way, after asking. */
export function TakeBackButton({ subject, send }: Props): ReactElement {
  const { t } = useTranslation('money')
  const [asking, setAsking] = useState(false)
  const { mutate, isPending } = useMutation({
    mutationFn: send,
    // A refusal means that it has moved on, which the page should show.
    onSettled: () => refreshAll(),
    onSuccess: () => setAsking(false),
  })
  return (
    <>
      <Button
        label={t(`takeBack.${subject}.action`)}
        variant="dangerLink"
        needsNetwork
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        visible={asking}
        title={t(`takeBack.${subject}.title`)}
        message={t(`takeBack.${subject}.message`)}
        confirmLabel={t('plan.cancelConfirm')}
        cancelLabel={t('plan.keep')}
        danger
        busy={isPending}
        onConfirm={() => mutate()}
        onClose={() => setAsking(false)}
      />
    </>
  )
}
