import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { ComplianceAlert } from '@autoinvest/contract/compliance-alerts'

import { Button } from '@/components/common/button'
import { Section } from '@/components/common/section'
import { Text } from '@/components/common/text'
import { ActionButton } from '@/components/staff/action-button'
import { Lines } from '@/components/staff/bank/cells'
import { Waiting } from '@/components/staff/overdue'
import { PagedTable } from '@/components/staff/paged-table'
import { useConsole } from '@/hooks/use-console'
import { useFormat } from '@/hooks/use-format'
import { staffApi } from '@/lib/api/staff'

function Finding(alert: ComplianceAlert): ReactElement {
  const { t } = useTranslation('staffCompliance')
  const format = useFormat()
  const { kind, amountCzk, senders = [], sharedWith = [] } = alert
  const parts = [...new Set(sharedWith.map(each => each.part))]
  return (
    <Lines
      first
      main={t(`alerts.kinds.${kind}`)}
      notes={[
        amountCzk && format.money(amountCzk),
        ...senders.map(sender => sender || t('alerts.unknownSender')),
        parts.map(part => t(`alerts.parts.${part}`)).join(', '),
      ]}
    />
  )
}

function Actions(alert: ComplianceAlert): ReactElement {
  const { t } = useTranslation('staffCompliance')
  const { openItem } = useConsole()
  const { id, mark, kind, clientName, closedAt, sharedWith = [] } = alert
  const others = [...new Set(sharedWith.map(each => each.clientId))]
  return (
    <>
      {others.map((other, index) => (
        <Button
          key={other}
          label={t('alerts.otherClient', { number: index + 2 })}
          variant="quiet"
          compact
          onPress={() => openItem(other)}
        />
      ))}
      {!closedAt && (
        <ActionButton
          does="alert.closed"
          label={t('alerts.close')}
          title={`${clientName}: ${t(`alerts.kinds.${kind}`)}`}
          message={t('alerts.closeHint')}
          done={t('alerts.closed')}
          reason={t('alerts.finding')}
          action={reason =>
            staffApi.post(`/staff/compliance-alerts/${id}/close`, {
              reason,
              mark,
            })
          }
        />
      )}
    </>
  )
}

/** The open alerts of all clients, or all of one's. */
export function AlertList({ clientId }: { clientId?: string }): ReactElement {
  const { t } = useTranslation('staffCompliance')
  const format = useFormat()
  const { openItem } = useConsole()
  const client = {
    title: t('alerts.client'),
    cell: ({ clientId: id, clientName }: ComplianceAlert) => (
      <Lines main={clientName} notes={[]} onOpen={() => openItem(id)} />
    ),
  }
  return (
    <Section title={clientId && t('alerts.title')}>
      {!clientId && <Text color="secondary">{t('alerts.hint')}</Text>}
      <PagedTable<ComplianceAlert>
        path="/staff/compliance-alerts"
        params={{ clientId }}
        label={t('alerts.title')}
        keyOf={alert => alert.id}
        empty={t('alerts.empty')}
        columns={[
          {
            title: t('alerts.what'),
            flex: 2,
            cell: alert => <Finding {...alert} />,
          },
          ...(clientId ? [] : [client]),
          {
            title: t('alerts.waiting'),
            cell: ({ raisedAt, closedAt, closeReason }) =>
              closedAt ? (
                <Lines
                  main={t('alerts.closedOn', { day: format.day(closedAt) })}
                  notes={[closeReason ?? t('alerts.declared')]}
                />
              ) : (
                <Waiting queue="complianceAlerts" since={raisedAt} />
              ),
          },
        ]}
        actionsFlex={1.2}
        actions={alert => <Actions {...alert} />}
      />
    </Section>
  )
}
