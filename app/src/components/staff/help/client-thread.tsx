import { useSuspenseInfiniteQuery } from '@tanstack/react-query'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { staffReply } from '@autoinvest/contract/help'

import { Button } from '@/components/common/button'
import { Row } from '@/components/common/layout'
import { Page } from '@/components/common/page'
import { Section } from '@/components/common/section'
import { SwitchRow } from '@/components/common/switch-row'
import { TextField } from '@/components/common/text-field'
import { Thread } from '@/components/help/thread'
import { ActionButton } from '@/components/staff/action-button'
import { FormDialog } from '@/components/staff/form-dialog'
import { May } from '@/components/staff/may'
import { useConsole } from '@/hooks/use-console'
import { useZodForm } from '@/hooks/use-zod-form'
import { staffApi } from '@/lib/api/staff'

const NO_MESSAGE = '00000000-0000-0000-0000-000000000000'

interface ReplyProps {
  id: string
  throughId: string
  hasComplaint: boolean
  onClose: () => void
}

function ReplyDialog(props: ReplyProps): ReactElement {
  const { id, throughId, hasComplaint, onClose } = props
  const { t } = useTranslation('staffAccount')
  const { finish } = useConsole()
  const form = useZodForm(staffReply, {
    throughId,
    text: '',
    settlesComplaints: false,
  })
  return (
    <FormDialog
      title={t('messages.reply')}
      message={t('messages.replyHint')}
      confirmLabel={t('messages.send')}
      done={t('messages.sent')}
      form={form}
      action={reply =>
        staffApi.post(`/staff/clients/${id}/messages`, reply).then(finish)
      }
      onClose={onClose}
    >
      {() => (
        <>
          <TextField
            control={form.control}
            name="text"
            multiline
            numberOfLines={6}
            label={t('messages.text')}
          />
          {hasComplaint && (
            <SwitchRow
              label={t('messages.settles')}
              value={!!form.watch('settlesComplaints')}
              onChange={on => form.setValue('settlesComplaints', on)}
            />
          )}
        </>
      )}
    </FormDialog>
  )
}

export function ClientThread({ id }: { id: string }): ReactElement {
  const { t } = useTranslation('staffAccount')
  const { back, finish, openItem } = useConsole()
  const [replying, setReplying] = useState(false)
  // Each read is an entry in the audit trail, so there is one for each look.
  const thread = useSuspenseInfiniteQuery({
    queryKey: ['staff', 'messages', id],
    queryFn: ({ pageParam: cursor }) =>
      staffApi.get(`/staff/clients/${id}/messages`, { cursor }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    staleTime: 'static',
    gcTime: 0,
  })
  const { name } = thread.data.pages[0]!
  const messages = thread.data.pages.flatMap(page => page.items)
  const throughId = messages[0]?.id ?? NO_MESSAGE
  const waiting = messages.filter(({ from, open }) => from === 'client' && open)
  return (
    <Page title={name} onBack={back}>
      <Section>
        <Row gap="sm" wrap>
          <May does="messages.answered">
            <Button
              label={t('messages.reply')}
              compact
              onPress={() => setReplying(true)}
            />
          </May>
          {waiting.some(({ complaint }) => !complaint) && (
            <ActionButton
              label={t('messages.skip')}
              title={t('messages.skip')}
              message={t('messages.skipHint')}
              done={t('messages.skipped')}
              action={() =>
                staffApi
                  .post(`/staff/clients/${id}/messages/done`, { throughId })
                  .then(finish)
              }
            />
          )}
          <Button
            label={t('messages.client')}
            variant="quiet"
            compact
            onPress={() => openItem(id, 'clients')}
          />
        </Row>
        <Thread
          messages={messages}
          names={{ client: name, staff: t('messages.we') }}
          onOlder={
            thread.hasNextPage ? () => thread.fetchNextPage() : undefined
          }
        />
      </Section>
      {replying && (
        <ReplyDialog
          id={id}
          throughId={throughId}
          hasComplaint={waiting.some(({ complaint }) => complaint)}
          onClose={() => setReplying(false)}
        />
      )}
    </Page>
  )
}
