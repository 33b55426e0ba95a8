import { type ReactElement, useEffect } from 'react'
import { useTranslation } from 'react-i18next'

import { credentials } from '@autoinvest/contract/auth'

import { Banner } from '@/components/common/banner'
import { Button } from '@/components/common/button'
import { TextField } from '@/components/common/text-field'
import { useBiometricsAvailable } from '@/hooks/use-biometrics-available'
import { useGo } from '@/hooks/use-go'
import { useAppSelector } from '@/hooks/use-store'
import { useSubmit } from '@/hooks/use-submit'
import { useZodForm } from '@/hooks/use-zod-form'
import { signInWithBiometrics, signInWithPassword } from '@/store/biometrics'

import { FormPage } from './form-page'
import { PasskeyButton } from './passkey-button'

export function SignInForm(): ReactElement {
  const { t } = useTranslation(['auth', 'account'])
  const go = useGo()
  const email = useAppSelector(state => state.session.email)
  const { deviceId, lapsedDeviceId } = useAppSelector(state => state.account)
  const unavailable = useBiometricsAvailable() === false
  const form = useZodForm(
    credentials,
    { email: email ?? '', password: '' },
    { mode: 'onSubmit' }
  )
  const submission = useSubmit(form, signInWithPassword)

  useEffect(() => void signInWithBiometrics(), [])

  const field = { control: form.control, onSubmit: submission.submit }
  return (
    <FormPage
      title={t('signIn.title')}
      top={
        <>
          {lapsedDeviceId && (
            <Banner tone="warning" message={t('biometrics.lapsed')} />
          )}
          {deviceId && unavailable && (
            <Banner message={t('biometrics.unavailable')} />
          )}
        </>
      }
      lead={t('signIn.lead')}
      submitLabel={t('signIn.submit')}
      submission={submission}
      footer={
        deviceId ? (
          <Button
            label={t('signIn.biometrics')}
            icon="fingerprint"
            variant="quiet"
            onPress={signInWithBiometrics}
          />
        ) : (
          <Button
            label={t('signIn.noAccount')}
            variant="link"
            onPress={() => go.replace('Register')}
          />
        )
      }
    >
      <TextField
        {...field}
        name="email"
        kind="email"
        label={t('email')}
        autoComplete="username"
      />
      <TextField
        {...field}
        name="password"
        kind="password"
        label={t('password')}
      />
      <Button
        label={t('signIn.forgot')}
        variant="link"
        compact
        onPress={() =>
          go.to('ForgotPassword', { email: form.getValues('email') })
        }
      />
      <PasskeyButton />
      <Button
        label={t('account:help.title')}
        variant="link"
        compact
        onPress={() => go.to('Help')}
      />
    </FormPage>
  )
}
