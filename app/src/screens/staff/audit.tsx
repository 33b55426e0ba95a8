import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { AUDIT_ACTIONS } from '@autoinvest/contract/audit-words'
import type { AuditEntry } from '@autoinvest/contract/staff'
import type { Text } from '@autoinvest/contract/text'

import { Page } from '@/components/common/page'
import { Section } from '@/components/common/section'
import { Input } from '@/components/common/text-field'
import { AuditDetail } from '@/components/staff/audit-detail'
import { PagedTable } from '@/components/staff/paged-table'
import { useFormat } from '@/hooks/use-format'

const NAMES: Partial<Record<string, Text>> = AUDIT_ACTIONS

export default function Audit(): ReactElement {
  const { t } = useTranslation('staff')
  const format = useFormat()
  const [typed, setTyped] = useState('')
  const [q, setQ] = useState('')
  return (
    <Page title={t('audit.title')} full refreshable>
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
        <PagedTable<AuditEntry>
          path="/staff/audit"
          params={{ q }}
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
    </Page>
  )
}
