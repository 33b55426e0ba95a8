import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { MIN_PASSWORD_LENGTH, passwordChange } from '@autoinvest/contract/auth'

import { FormPage } from '@/components/account/form-page'
import { Button } from '@/components/common/button'
import { TextField } from '@/components/common/text-field'
import { useGo } from '@/hooks/use-go'
import { useAppDispatch } from '@/hooks/use-store'
import { useSubmit } from '@/hooks/use-submit'
import { useZodForm } from '@/hooks/use-zod-form'
import { changePassword } from '@/lib/api/auth'
import { toast } from '@/lib/toast'
import { disableBiometrics } from '@/store/biometrics'
import { passkeySwitched } from '@/store/slices/account'

export function PasswordChange(): ReactElement {
  const { t } = useTranslation(['settings', 'auth'])
  const go = useGo()
  const dispatch = useAppDispatch()
  const form = useZodForm(
    passwordChange,
    { currentPassword: '', newPassword: '' },
    { mode: 'onSubmit' }
  )
  const submission = useSubmit(form, async values => {
    await changePassword(values)
    // The change has ended every device token and passkey, this device's too.
    dispatch(passkeySwitched(undefined))
    await disableBiometrics()
    toast.success(t('password.done'))
    go.to('Settings')
  })
  const field = { control: form.control, onSubmit: submission.submit }
  return (
    <FormPage
      title={t('password.title')}
      lead={t('password.lead')}
      submitLabel={t('password.submit')}
      submission={submission}
      footer={
        <Button
          label={t('auth:signIn.forgot')}
          variant="link"
          onPress={() => go.to('ForgotPassword')}
        />
      }
    >
      <TextField
        {...field}
        name="currentPassword"
        kind="password"
        label={t('password.current')}
      />
      <TextField
        {...field}
        name="newPassword"
        kind="newPassword"
        label={t('auth:newPassword')}
        hint={t('auth:passwordHint', { length: MIN_PASSWORD_LENGTH })}
      />
    </FormPage>
  )
}
