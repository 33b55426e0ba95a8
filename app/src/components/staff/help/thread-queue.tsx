import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { WaitingThread } from '@autoinvest/contract/help'

import { Button } from '@/components/common/button'
import { Row } from '@/components/common/layout'
import { Section } from '@/components/common/section'
import { Text } from '@/components/common/text'
import { Overdue, Waiting } from '@/components/staff/overdue'
import { PagedTable } from '@/components/staff/paged-table'
import { useConsole } from '@/hooks/use-console'
import { useFormat } from '@/hooks/use-format'

export function ThreadQueue(): ReactElement {
  const { t } = useTranslation(['staffAccount', 'staffClients'])
  const format = useFormat()
  const { openItem } = useConsole()
  return (
    <Section>
      <PagedTable<WaitingThread>
        path="/staff/messages"
        label={t('messages.title')}
        keyOf={thread => thread.id}
        empty={t('messages.empty')}
        columns={[
          { title: t('staffClients:name'), flex: 2, cell: ({ name }) => name },
          {
            title: t('staffClients:waiting'),
            flex: 1.5,
            cell: ({ since }) => <Waiting queue="messages" since={since} />,
          },
          {
            title: t('messages.deadline'),
            flex: 1.5,
            cell: ({ complaintDueOn: dueOn }) =>
              dueOn ? (
                <Row gap="sm" wrap>
                  <Text>{format.day(dueOn)}</Text>
                  <Overdue dueOn={dueOn} />
                </Row>
              ) : (
                '–'
              ),
          },
        ]}
        actionsFlex={1}
        actions={({ id }) => (
          <Button
            label={t('messages.open')}
            variant="quiet"
            compact
            onPress={() => openItem(id)}
          />
        )}
      />
    </Section>
  )
}
