import { useSuspenseQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Section } from '@/components/common/section'
import { Figures } from '@/components/staff/today/figures'
import { useFormat } from '@/hooks/use-format'
import { reconciliationQuery } from '@/lib/queries/reconciliation'

import { BankLines } from './bank-lines'
import { Differences } from './differences'
import { LedgerExport } from './ledger-export'
import { SignOffs } from './sign-offs'

const BALANCES = ['bankCzk', 'acquirerCzk', 'feesCzk', 'houseCzk'] as const

export function ReconciliationBody(): ReactElement {
  const { t } = useTranslation('staffReconciliation')
  const format = useFormat()
  const { data: report } = useSuspenseQuery(reconciliationQuery)
  const exact = (amount: string): string =>
    format.money(amount, { places: 'exact' })
  const { statement } = report
  return (
    <>
      <Differences differences={report.differences} />
      <Section
        title={t('balances.title')}
        hint={
          statement
            ? t('balances.statement', {
                day: format.day(statement.date),
                amount: exact(statement.closingCzk),
              })
            : t('balances.noStatement')
        }
      >
        <Figures
          figures={BALANCES.map(name => [
            t(`balances.${name}`),
            exact(report[name]),
          ])}
        />
      </Section>
      <SignOffs differences={report.differences} />
      <LedgerExport today={report.today} />
      <BankLines />
    </>
  )
}
