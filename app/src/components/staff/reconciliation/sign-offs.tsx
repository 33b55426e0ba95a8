import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { Difference, SignOff } from '@autoinvest/contract/reconciliation'

import { Section } from '@/components/common/section'
import { ActionButton } from '@/components/staff/action-button'
import { Lines } from '@/components/staff/bank/cells'
import { PagedTable } from '@/components/staff/paged-table'
import { useFormat } from '@/hooks/use-format'
import { signOffDay } from '@/lib/api/reconciliation'

export function SignOffs({
  differences,
}: {
  differences: Difference[]
}): ReactElement {
  const { t } = useTranslation('staffReconciliation')
  const format = useFormat()
  const seen = differences.map(difference => difference.id)
  return (
    <Section
      title={t('signOff.title')}
      action={
        <ActionButton
          does="day.signed"
          label={t('signOff.label')}
          variant="primary"
          title={t('signOff.question')}
          message={t(seen.length > 0 ? 'signOff.open' : 'signOff.clean')}
          done={t('signOff.done')}
          reason={seen.length > 0 && t('signOff.why')}
          action={note => signOffDay(seen, note || undefined)}
        />
      }
    >
      <PagedTable<SignOff>
        path="/staff/reconciliation/sign-offs"
        params={{ limit: 5 }}
        label={t('signOff.title')}
        keyOf={signOff => signOff.id}
        empty={t('signOff.none')}
        columns={[
          { title: t('day'), cell: ({ date }) => format.day(date) },
          {
            title: t('signOff.by'),
            flex: 2,
            cell: ({ signedBy }) => signedBy,
          },
          {
            title: t('differences.title'),
            flex: 3,
            cell: ({ report, note }) => (
              <Lines
                main={
                  [
                    ...new Set(
                      report.differences.map(
                        ({ title }) => title[format.language]
                      )
                    ),
                  ].join(', ') || t('signOff.noDifference')
                }
                notes={[note]}
              />
            ),
          },
        ]}
      />
    </Section>
  )
}
