import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { CorrectionDryRun } from '@autoinvest/contract/corrections'

import { Text } from '@/components/common/text'
import { Table } from '@/components/staff/table'
import { Figures } from '@/components/staff/today/figures'
import { useFormat } from '@/hooks/use-format'

export function DryRun(run: CorrectionDryRun): ReactElement {
  const { t } = useTranslation('staffCorrections')
  const format = useFormat()
  const exact = (amount: string, signed = false): string =>
    format.money(amount, { places: 'exact', signed })
  return (
    <>
      <Figures
        figures={[
          [t('dryRun.gaining', { goals: run.gaining }), exact(run.gainedCzk)],
          [t('dryRun.losing', { goals: run.losing }), exact(run.lostCzk)],
          [t('waived'), exact(run.waivedCzk)],
          [t('dryRun.fee'), exact(run.feeCzk, true)],
        ]}
      />
      <Text color="secondary">{t('dryRun.hint')}</Text>
      <Table
        label={t('dryRun.title')}
        items={run.goals}
        keyOf={goal => goal.goalId}
        empty={t('dryRun.empty')}
        columns={[
          { title: t('dryRun.client'), flex: 2, cell: goal => goal.clientName },
          {
            title: t('dryRun.value'),
            right: true,
            cell: goal => exact(goal.changeCzk, true),
          },
          {
            title: t('waived'),
            right: true,
            cell: goal => exact(goal.waivedCzk),
          },
        ]}
      />
    </>
  )
}
