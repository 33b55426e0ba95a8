import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { AUDIT_ACTIONS } from '@autoinvest/contract/audit-words'
import type { AuditEntry } from '@autoinvest/contract/staff'
import type { Text } from '@autoinvest/contract/text'

import { Banner } from '@/components/common/banner'
import { Button } from '@/components/common/button'
import { Row } from '@/components/common/layout'
import { Section } from '@/components/common/section'
import { Input } from '@/components/common/text-field'
import { AuditDetail } from '@/components/staff/audit-detail'
import { PagedTable } from '@/components/staff/paged-table'
import { useConsole } from '@/hooks/use-console'
import { useFormat } from '@/hooks/use-format'

const NAMES: Partial<Record<string, Text>> = AUDIT_ACTIONS

export function AuditTrail(): ReactElement {
  const { t } = useTranslation('staff')
  const format = useFormat()
  const { params, setParams, openItem } = useConsole()
  const { q = '', clientId } = params
  const [typed, setTyped] = useState(q)
  const setQ = (text: string): void => setParams({ q: text || undefined })
  return (
    <Section>
      <Input
        kind="search"
        icon="search"
        label={t('audit.search')}
        hint={t('audit.hint')}
        maxLength={254}
        value={typed}
        onChangeText={text => {
          setTyped(text)
          if (text === '') setQ('')
        }}
        onSubmit={() => setQ(typed)}
      />
      {clientId && (
        <Banner message={t('audit.oneClient')}>
          <Row gap="sm" wrap>
            <Button
              label={t('audit.openClient')}
              variant="quiet"
              compact
              onPress={() => openItem(clientId, 'clients')}
            />
            <Button
              label={t('audit.showAll')}
              variant="quiet"
              compact
              onPress={() => setParams({ clientId: undefined })}
            />
          </Row>
        </Banner>
      )}
      <PagedTable<AuditEntry>
        path="/staff/audit"
        params={{ q, clientId }}
        label={t('audit.title')}
        keyOf={entry => entry.id}
        empty={t('audit.empty')}
        columns={[
          { title: t('audit.when'), cell: ({ at }) => format.dateTime(at) },
          {
            title: t('audit.who'),
            flex: 1.4,
            cell: ({ staffEmail }) => staffEmail ?? t('audit.commandLine'),
          },
          {
            title: t('audit.what'),
            flex: 1.4,
            cell: ({ action }) => NAMES[action]?.[format.language] ?? action,
          },
          {
            title: t('audit.detail'),
            flex: 2.4,
            cell: entry => <AuditDetail {...entry} />,
          },
        ]}
      />
    </Section>
  )
}
