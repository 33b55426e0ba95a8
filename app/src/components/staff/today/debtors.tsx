import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { Debtor } from '@autoinvest/contract/transfers'
import { parseMoney } from '@autoinvest/core/money/amounts'
import { sumBy } from '@autoinvest/core/money/decimal'

import { Banner } from '@/components/common/banner'
import { ActionButton } from '@/components/staff/action-button'
import { Lines } from '@/components/staff/bank/cells'
import { Table } from '@/components/staff/table'
import { useFormat } from '@/hooks/use-format'
import { closeDebt } from '@/lib/api/staff-bank'

export function Debtors({ debtors }: { debtors: Debtor[] }): ReactElement {
  const { t } = useTranslation('staff')
  const format = useFormat()
  const total = sumBy(debtors, ({ owedCzk }) => parseMoney(owedCzk))
  return (
    <>
      <Banner
        tone="warning"
        title={t('debts.total', { amount: format.money(total) })}
        message={t('debts.hint')}
      />
      <Table
        label={t('debts.title')}
        items={debtors}
        keyOf={debtor => debtor.id}
        empty={null}
        columns={[
          {
            title: t('debts.client'),
            cell: ({ fullName, email }) => (
              <Lines
                first
                main={fullName ?? email}
                notes={[fullName && email]}
              />
            ),
          },
          {
            title: t('debts.owed'),
            right: true,
            cell: ({ owedCzk }) => format.money(owedCzk, { places: 'exact' }),
          },
        ]}
        actions={({ id, fullName, email, owedCzk }) => (
          <ActionButton
            does="debt.closed"
            label={t('debts.close')}
            title={t('debts.closeTitle', { amount: format.money(owedCzk) })}
            message={t('debts.closeMessage', { name: fullName ?? email })}
            done={t('debts.closed')}
            reason
            action={reason => closeDebt(id, reason)}
          />
        )}
      />
    </>
  )
}
