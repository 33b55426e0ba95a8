import { useSuspenseQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { codeForm, emailForm } from '@autoinvest/contract/details'

import { FormPage } from '@/components/account/form-page'
import { Button } from '@/components/common/button'
import { TextField } from '@/components/common/text-field'
import { useDetailChange } from '@/hooks/use-detail-change'
import { useGo } from '@/hooks/use-go'
import { useSubmit } from '@/hooks/use-submit'
import { useZodForm } from '@/hooks/use-zod-form'
import {
  cancelEmailChange,
  changeEmail,
  verifyEmail,
} from '@/lib/api/own-account'
import { refreshAll } from '@/lib/queries/client'
import { detailsQuery } from '@/lib/queries/own-account'
import { toast } from '@/lib/toast'

function AddressStep(): ReactElement {
  const { t } = useTranslation('account')
  const form = useZodForm(emailForm, { email: '' }, { mode: 'onSubmit' })
  const submission = useDetailChange(form, changeEmail, {
    purpose: t('email.purpose'),
  })
  return (
    <FormPage
      title={t('email.title')}
      lead={t('email.lead')}
      submitLabel={t('email.send')}
      submission={submission}
    >
      <TextField
        control={form.control}
        name="email"
        kind="email"
        label={t('email.new')}
        onSubmit={submission.submit}
      />
    </FormPage>
  )
}

function CodeStep({ email }: { email: string }): ReactElement {
  const { t } = useTranslation('account')
  const go = useGo()
  const form = useZodForm(codeForm, { code: '' }, { mode: 'onSubmit' })
  const submission = useSubmit(form, async values => {
    await verifyEmail(values)
    go.backTo('Details')
    await refreshAll()
    toast.success(t('email.done'))
  })
  return (
    <FormPage
      title={t('email.title')}
      lead={t('email.codeLead', { email })}
      submitLabel={t('details.save')}
      submission={submission}
      footer={
        <Button
          label={t('email.again')}
          variant="link"
          needsNetwork
          // A failure has been shown in a toast.
          onPress={() => cancelEmailChange().then(refreshAll, () => {})}
        />
      }
    >
      <TextField
        control={form.control}
        name="code"
        kind="code"
        label={t('email.code')}
        onSubmit={submission.submit}
      />
    </FormPage>
  )
}

/** The server knows the step, so it survives a visit to the mailbox. */
export function EmailChange(): ReactElement {
  const { newEmail } = useSuspenseQuery(detailsQuery).data
  return newEmail && !newEmail.effectiveAt ? (
    <CodeStep email={newEmail.email} />
  ) : (
    <AddressStep />
  )
}
