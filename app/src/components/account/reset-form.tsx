import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { MIN_PASSWORD_LENGTH, passwordReset } from '@autoinvest/contract/auth'

import { Button } from '@/components/common/button'
import { TextField } from '@/components/common/text-field'
import { useGo } from '@/hooks/use-go'
import { useSignedIn } from '@/hooks/use-store'
import { useSubmit } from '@/hooks/use-submit'
import { useZodForm } from '@/hooks/use-zod-form'
import { resetPassword } from '@/lib/api/auth'
import { toast } from '@/lib/toast'
import { endSession } from '@/store/session'

import { FormPage } from './form-page'

const chosenPassword = passwordReset.pick({ newPassword: true })

export function ResetForm({ token }: { token: string }): ReactElement {
  const { t } = useTranslation('auth')
  const go = useGo()
  const signedIn = useSignedIn()
  const form = useZodForm(chosenPassword, { newPassword: '' })
  const submission = useSubmit(form, async values => {
    await resetPassword({ ...values, token })
    toast.success(t('reset.done'))
    if (signedIn) await endSession()
    else go.replace('SignIn')
  })
  return (
    <FormPage
      title={t('reset.title')}
      lead={t('reset.lead')}
      submitLabel={t('reset.submit')}
      submission={submission}
      footer={
        submission.refusal && (
          <Button
            label={t('reset.newLink')}
            variant="quiet"
            onPress={() => go.replace('ForgotPassword')}
          />
        )
      }
    >
      <TextField
        control={form.control}
        name="newPassword"
        kind="newPassword"
        label={t('newPassword')}
        hint={t('passwordHint', { length: MIN_PASSWORD_LENGTH })}
        onSubmit={submission.submit}
      />
    </FormPage>
  )
}
