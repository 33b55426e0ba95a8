import { useMutation } from '@tanstack/react-query'
import { type ReactElement, useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { codeCheck } from '@autoinvest/contract/auth'

import { Banner } from '@/components/common/banner'
import { Button } from '@/components/common/button'
import { Text } from '@/components/common/text'
import { TextField } from '@/components/common/text-field'
import { useIsSandbox } from '@/hooks/data/use-sandbox'
import { useAppDispatch } from '@/hooks/use-store'
import { useSubmit } from '@/hooks/use-submit'
import { useZodForm } from '@/hooks/use-zod-form'
import { resendCode, verifyCode } from '@/lib/api/auth'
import { toast } from '@/lib/toast'
import { startSession } from '@/store/session'
import { codeAwaited, type StartedRegistration } from '@/store/slices/account'

import { FormPage } from './form-page'

const RESEND_SECONDS = 60

function ResendButton({
  sentAt,
  ...attempt
}: StartedRegistration): ReactElement {
  const { t } = useTranslation('auth')
  const dispatch = useAppDispatch()
  const [now, setNow] = useState(Date.now)
  const seconds = RESEND_SECONDS - Math.floor(Math.abs(now - sentAt) / 1000)
  const { mutate, isPending } = useMutation({
    mutationFn: () => resendCode(attempt),
    onSuccess: () => {
      dispatch(codeAwaited({ ...attempt, sentAt: Date.now() }))
      toast.success(t('code.resent'))
    },
  })

  useEffect(() => {
    if (seconds <= 0) return
    const timer = setTimeout(() => setNow(Date.now()), 1000)
    return () => clearTimeout(timer)
  }, [now, seconds])

  return (
    <Button
      label={seconds > 0 ? t('code.resendIn', { seconds }) : t('code.resend')}
      variant="link"
      disabled={seconds > 0}
      busy={isPending}
      needsNetwork
      onPress={mutate}
    />
  )
}

export function CodeStep(started: StartedRegistration): ReactElement {
  const { t } = useTranslation('auth')
  const dispatch = useAppDispatch()
  const sandbox = useIsSandbox()
  const { email, attemptId } = started
  const form = useZodForm(
    codeCheck,
    { email, attemptId, code: '' },
    { mode: 'onSubmit' }
  )
  const submission = useSubmit(form, async values => {
    await startSession({ email, tokens: await verifyCode(values) })
    dispatch(codeAwaited(null))
  })
  return (
    <FormPage
      title={t('code.title')}
      lead={t('code.lead', { email })}
      submitLabel={t('code.submit')}
      submission={submission}
      onBack={() => dispatch(codeAwaited(null))}
      footer={<ResendButton key={started.sentAt} {...started} />}
    >
      <TextField
        control={form.control}
        name="code"
        kind="code"
        label={t('code.label')}
        autoFocus
        onSubmit={submission.submit}
      />
      <Text variant="small" color="secondary">
        {t('code.missing')}
      </Text>
      {sandbox && (
        <Banner tone="neutral" icon="flask" message={t('code.sandbox')} />
      )}
    </FormPage>
  )
}
