import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { resetRequest } from '@autoinvest/contract/auth'

import { FormPage } from '@/components/account/form-page'
import { Banner } from '@/components/common/banner'
import { Button } from '@/components/common/button'
import { EmptyState } from '@/components/common/empty-state'
import { Page } from '@/components/common/page'
import { Section } from '@/components/common/section'
import { TextField } from '@/components/common/text-field'
import { useIsSandbox } from '@/hooks/data/use-sandbox'
import { useGo } from '@/hooks/use-go'
import { useAppSelector, useSignedIn } from '@/hooks/use-store'
import { useSubmit } from '@/hooks/use-submit'
import { useZodForm } from '@/hooks/use-zod-form'
import { askForResetLink } from '@/lib/api/auth'
import type { ScreenProps } from '@/types/routes'

export default function ForgotPassword({
  route,
}: ScreenProps<'ForgotPassword'>): ReactElement {
  const { t } = useTranslation(['auth', 'common'])
  const go = useGo()
  const signedIn = useSignedIn()
  const sandbox = useIsSandbox()
  const known = useAppSelector(state => state.session.email)
  const [sentTo, setSentTo] = useState<string>()
  const form = useZodForm(
    resetRequest,
    { email: route.params?.email ?? known ?? '' },
    { mode: 'onSubmit' }
  )
  const submission = useSubmit(form, async values => {
    await askForResetLink(values)
    setSentTo(values.email)
  })

  if (sentTo) {
    return (
      <Page title={t('forgot.title')} plain>
        <Section>
          <EmptyState
            icon="mail"
            title={t('forgot.sent')}
            hint={t('forgot.sentHint', { email: sentTo })}
          >
            <Button
              label={t('common:done')}
              onPress={() => (signedIn ? go.back() : go.backTo('SignIn'))}
            />
            <Button
              label={t('forgot.again')}
              variant="link"
              onPress={() => setSentTo(undefined)}
            />
          </EmptyState>
          {sandbox && (
            <Banner tone="neutral" icon="flask" message={t('forgot.sandbox')} />
          )}
        </Section>
      </Page>
    )
  }
  return (
    <FormPage
      title={t('forgot.title')}
      lead={t('forgot.lead')}
      submitLabel={t('forgot.submit')}
      submission={submission}
    >
      <TextField
        control={form.control}
        name="email"
        kind="email"
        label={t('email')}
        onSubmit={submission.submit}
      />
    </FormPage>
  )
}
