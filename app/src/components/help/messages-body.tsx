import { useSuspenseInfiniteQuery } from '@tanstack/react-query'
import { type ReactElement, useEffect } from 'react'
import { useTranslation } from 'react-i18next'

import {
  COMPLAINT_DAYS,
  MAX_MESSAGE_LENGTH,
  MESSAGES_AN_HOUR,
  newMessage,
} from '@autoinvest/contract/help'

import { OfflineBanner } from '@/components/common/banner'
import { Button } from '@/components/common/button'
import { LeaveGuard } from '@/components/common/confirm-dialog'
import { Page } from '@/components/common/page'
import { Section } from '@/components/common/section'
import { SwitchRow } from '@/components/common/switch-row'
import { TextField } from '@/components/common/text-field'
import { useIdempotencyKey } from '@/hooks/use-idempotency-key'
import { useInFront } from '@/hooks/use-in-front'
import { useSubmit } from '@/hooks/use-submit'
import { useZodForm } from '@/hooks/use-zod-form'
import { markMessagesRead, sendMessage } from '@/lib/api/own-account'
import { refreshAll } from '@/lib/queries/client'
import { messagesQuery } from '@/lib/queries/own-account'
import { toast } from '@/lib/toast'

import { Thread } from './thread'

export function MessagesBody(): ReactElement {
  const { t } = useTranslation('account')
  const thread = useSuspenseInfiniteQuery(messagesQuery)
  const messages = thread.data.pages.flatMap(page => page.items)
  const keys = useIdempotencyKey()
  const form = useZodForm(
    newMessage,
    { text: '', complaint: false },
    { mode: 'onSubmit' }
  )
  const { refusal, busy, submit } = useSubmit(form, async values => {
    await sendMessage(values, keys.keyFor(values))
    keys.reset()
    form.reset()
    await refreshAll()
    toast.success(t('messages.sent'))
  })

  const inFront = useInFront()
  const unread = messages.find(({ from, open }) => from === 'staff' && open)?.id
  useEffect(() => {
    // A failure leaves it unread until the next visit.
    if (unread && inFront) markMessagesRead(unread).then(refreshAll, () => {})
  }, [unread, inFront])

  return (
    <Page title={t('messages.title')}>
      <Section>
        <OfflineBanner />
        <LeaveGuard unsaved={form.watch('text').trim() !== ''} />
        <TextField
          control={form.control}
          name="text"
          multiline
          numberOfLines={4}
          label={t('messages.text')}
          error={refusal ?? undefined}
          hint={t('messages.limits', {
            length: MAX_MESSAGE_LENGTH,
            most: MESSAGES_AN_HOUR,
          })}
        />
        <SwitchRow
          label={t('messages.complaint')}
          hint={t('messages.complaintHint', { days: COMPLAINT_DAYS })}
          value={!!form.watch('complaint')}
          onChange={on => form.setValue('complaint', on)}
        />
        <Button
          label={t('messages.send')}
          busy={busy}
          needsNetwork
          onPress={submit}
        />
      </Section>
      {messages.length > 0 && (
        <Section>
          <Thread
            messages={messages}
            names={{ client: t('messages.you'), staff: t('messages.we') }}
            onOlder={
              thread.hasNextPage ? () => thread.fetchNextPage() : undefined
            }
          />
        </Section>
      )}
    </Page>
  )
}
