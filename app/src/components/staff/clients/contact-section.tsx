import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { MAILBOX_WAIT_DAYS } from '@autoinvest/contract/details'
import { type ClientFile, newMailbox } from '@autoinvest/contract/staff-clients'

import { Banner } from '@/components/common/banner'
import { Button } from '@/components/common/button'
import { Row } from '@/components/common/layout'
import { Section } from '@/components/common/section'
import { TextField } from '@/components/common/text-field'
import { ActionButton } from '@/components/staff/action-button'
import { FormDialog } from '@/components/staff/form-dialog'
import { May } from '@/components/staff/may'
import { useConsole } from '@/hooks/use-console'
import { useFormat } from '@/hooks/use-format'
import { useZodForm } from '@/hooks/use-zod-form'
import { staffApi } from '@/lib/api/staff'

import { PayoutAccountButton } from './payout-account-button'

interface DialogProps {
  id: string
  onClose: () => void
}

function MailboxDialog({ id, onClose }: DialogProps): ReactElement {
  const { t } = useTranslation(['staffAccount', 'staff'])
  const { finish } = useConsole()
  const form = useZodForm(newMailbox, { email: '', reason: '' })
  return (
    <FormDialog
      title={t('mailbox.label')}
      message={t('mailbox.hint', { days: MAILBOX_WAIT_DAYS })}
      confirmLabel={t('mailbox.confirm')}
      done={t('mailbox.done')}
      form={form}
      action={typed =>
        staffApi.post(`/staff/clients/${id}/email`, typed).then(finish)
      }
      onClose={onClose}
    >
      {submit => (
        <>
          <TextField
            control={form.control}
            name="email"
            kind="email"
            autoComplete="off"
            label={t('mailbox.email')}
          />
          <TextField
            control={form.control}
            name="reason"
            label={t('mailbox.proof')}
            hint={t('staff:readBy.staff')}
            onSubmit={submit}
          />
        </>
      )}
    </FormDialog>
  )
}

export function ContactSection(client: ClientFile): ReactElement {
  const { id, closedAt, newEmail } = client
  const { t } = useTranslation('staffAccount')
  const format = useFormat()
  const { openItem, finish } = useConsole()
  const [moving, setMoving] = useState(false)
  return (
    <Section title={t('mailbox.title')}>
      {closedAt && (
        <Banner message={t('closed', { day: format.day(closedAt) })} />
      )}
      {newEmail?.effectiveAt && (
        <Banner
          tone="warning"
          message={t('mailbox.planned', {
            email: newEmail.email,
            day: format.day(newEmail.effectiveAt),
          })}
        >
          <ActionButton
            label={t('mailbox.cancel')}
            title={t('mailbox.cancel')}
            message={t('mailbox.cancelHint')}
            done={t('mailbox.cancelled')}
            action={() =>
              staffApi.delete(`/staff/clients/${id}/email`).then(finish)
            }
          />
        </Banner>
      )}
      <Row gap="sm" wrap>
        <Button
          label={t('messages.title')}
          variant="quiet"
          compact
          onPress={() => openItem(id, 'messages')}
        />
        {closedAt ? (
          <PayoutAccountButton id={id} />
        ) : (
          <May does="email.planned">
            <Button
              label={t('mailbox.label')}
              variant="quiet"
              compact
              onPress={() => setMoving(true)}
            />
          </May>
        )}
      </Row>
      {moving && <MailboxDialog id={id} onClose={() => setMoving(false)} />}
    </Section>
  )
}
