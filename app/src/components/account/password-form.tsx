import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { credentials } from '@autoinvest/contract/auth'

import { Banner } from '@/components/common/banner'
import { ConfirmDialog } from '@/components/common/confirm-dialog'
import { TextField } from '@/components/common/text-field'
import { useAppSelector } from '@/hooks/use-store'
import { useSubmit } from '@/hooks/use-submit'
import { useZodForm } from '@/hooks/use-zod-form'
import { earnConfirmation } from '@/lib/api/auth'
import type { PasswordPrompt } from '@/lib/password-prompt'

const passwordOnly = credentials.pick({ password: true })

export default function PasswordForm({
  purpose,
  answer,
}: PasswordPrompt): ReactElement {
  const { t } = useTranslation('auth')
  const lapsed = useAppSelector(state => state.account.lapsedDeviceId !== null)
  const form = useZodForm(passwordOnly, { password: '' }, { mode: 'onSubmit' })
  const { submit, busy, refusal } = useSubmit(form, proof =>
    earnConfirmation(proof).then(answer)
  )
  return (
    <ConfirmDialog
      visible
      title={t('confirm.title')}
      message={purpose ?? t('confirm.message')}
      confirmLabel={t('confirm.submit')}
      busy={busy}
      onConfirm={submit}
      onClose={() => answer(null)}
    >
      {lapsed && <Banner tone="warning" message={t('biometrics.lapsed')} />}
      <TextField
        control={form.control}
        name="password"
        kind="password"
        label={t('password')}
        error={refusal ?? undefined}
        autoFocus
        onSubmit={submit}
      />
    </ConfirmDialog>
  )
}
