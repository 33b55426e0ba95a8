import { randomUUID } from 'expo-crypto'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { MIN_PASSWORD_LENGTH } from '@autoinvest/contract/auth'
import { registration } from '@autoinvest/contract/registration'
import { useQuery } from '@tanstack/react-query'

import { Button } from '@/components/common/button'
import { TextField } from '@/components/common/text-field'
import { AgreementLinks } from '@/components/documents/agreement-links'
import { useGo } from '@/hooks/use-go'
import { useAppDispatch } from '@/hooks/use-store'
import { useSubmit } from '@/hooks/use-submit'
import { useZodForm } from '@/hooks/use-zod-form'
import { register } from '@/lib/api/auth'
import { aboutQuery } from '@/lib/queries/own-account'
import { codeAwaited } from '@/store/slices/account'

import { FormPage } from './form-page'

/** It stays mounted under the code step, so going back finds the fields filled. */
export function RegistrationStep({
  hidden,
}: {
  hidden: boolean
}): ReactElement | null {
  const { t } = useTranslation(['auth', 'common'])
  const dispatch = useAppDispatch()
  const go = useGo()
  const { documents = [] } = useQuery(aboutQuery).data ?? {}
  const agreements = documents.filter(({ isin }) => !isin)
  const form = useZodForm(registration, { email: '', password: '', phone: '' })
  const submission = useSubmit(form, async values => {
    const attemptId = randomUUID()
    const documentIds = agreements.map(({ id }) => id)
    await register({ ...values, attemptId, documentIds })
    dispatch(
      codeAwaited({ email: values.email, attemptId, sentAt: Date.now() })
    )
  })
  if (hidden) return null

  const field = { control: form.control, onSubmit: submission.submit }
  return (
    <FormPage
      title={t('register.title')}
      lead={t('register.lead')}
      submitLabel={t('common:continue')}
      submission={submission}
      footer={
        <Button
          label={t('register.haveAccount')}
          variant="link"
          onPress={() => go.replace('SignIn')}
        />
      }
    >
      <TextField {...field} name="email" kind="email" label={t('email')} />
      <TextField
        {...field}
        name="password"
        kind="newPassword"
        label={t('password')}
        hint={t('passwordHint', { length: MIN_PASSWORD_LENGTH })}
      />
      <TextField
        {...field}
        name="phone"
        kind="phone"
        label={t('register.phone')}
        hint={t('register.phoneHint')}
      />
      <AgreementLinks agreements={agreements} />
    </FormPage>
  )
}
