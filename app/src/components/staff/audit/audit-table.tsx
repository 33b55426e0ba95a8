import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { AUDIT_ACTIONS } from '@autoinvest/contract/audit-words'
import type { AuditEntry } from '@autoinvest/contract/staff'
import type { Text } from '@autoinvest/contract/text'

import { AuditDetail } from '@/components/staff/audit-detail'
import { PagedTable } from '@/components/staff/paged-table'
import { useFormat } from '@/hooks/use-format'

interface Props {
  q?: string
  clientId?: string
}

const NAMES: Partial<Record<string, Text>> = AUDIT_ACTIONS

export function AuditTable({ q, clientId }: Props): ReactElement {
  const { t } = useTranslation('staff')
  const format = useFormat()
  return (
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
  )
}
