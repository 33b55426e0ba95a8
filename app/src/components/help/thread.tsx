import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { Message } from '@autoinvest/contract/help'

import { Button } from '@/components/common/button'
import { Card, Column } from '@/components/common/layout'
import { Text } from '@/components/common/text'
import { useFormat } from '@/hooks/use-format'

interface Props {
  messages: Message[]
  /** What the reader calls each side. */
  names: Record<Message['from'], string>
  /** Given while there are older ones. */
  onOlder?: () => unknown
}

/** Newest first, for the client and for staff alike. */
export function Thread({ messages, names, onOlder }: Props): ReactElement {
  const { t } = useTranslation('account')
  const format = useFormat()
  return (
    <Column gap="md">
      {messages.map(({ id, from, text, createdAt, open, complaint }) => (
        <Card key={id}>
          <Column gap="xs">
            <Text variant="label" color={from === 'staff' ? 'accent' : 'text'}>
              {`${names[from]} · ${format.dateTime(createdAt)}`}
            </Text>
            {complaint && (
              <Text variant="small" color="secondary">
                {t(open ? 'messages.complaintOpen' : 'messages.complaintDone', {
                  number: complaint.number,
                  day: format.day(complaint.dueOn),
                })}
              </Text>
            )}
            <Text selectable>{text}</Text>
          </Column>
        </Card>
      ))}
      {onOlder && (
        <Button label={t('messages.older')} variant="quiet" onPress={onOlder} />
      )}
    </Column>
  )
}
