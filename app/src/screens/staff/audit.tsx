import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { AuditEntry } from '@autoinvest/contract/staff'

import { Page } from '@/components/common/page'
import { Section } from '@/components/common/section'
import { Text } from '@/components/common/text'
import { Input } from '@/components/common/text-field'
import { PagedTable } from '@/components/staff/paged-table'
import { useFormat } from '@/hooks/use-format'

const detailLines = ({ subject, detail }: AuditEntry): string[] => [
  subject,
  ...Object.entries(detail).map(
    ([name, value]) =>
      `${name}: ${typeof value === 'string' ? value : JSON.stringify(value)}`
  ),
]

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
            { title: t('audit.what'), flex: 1.2, cell: ({ action }) => action },
            {
              title: t('audit.detail'),
              flex: 2.4,
              cell: entry => (
                <Text
                  variant="small"
                  color="secondary"
                  selectable
                  style={{ maxWidth: '100%' }}
                >
                  {detailLines(entry).join('\n')}
                </Text>
              ),
            },
          ]}
        />
      </Section>
    </Page>
  )
}
