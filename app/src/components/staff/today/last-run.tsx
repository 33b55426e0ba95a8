import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { WorkingDay } from '@autoinvest/contract/operations'

import { Banner } from '@/components/common/banner'
import { Section } from '@/components/common/section'
import { Table } from '@/components/staff/table'
import { useFormat } from '@/hooks/use-format'

import { Figures } from './figures'

export function LastRun({ day }: { day: WorkingDay }): ReactElement {
  const { t } = useTranslation('staff')
  const format = useFormat()
  const { lastRun: run, failedGoals } = day
  if (!run) return <Section title={t('run.title')} hint={t('run.none')} />
  const counted = (count: number): string => format.decimal(String(count))
  return (
    <Section
      title={t('run.title')}
      hint={t(run.finishedAt ? 'run.finished' : 'run.underWay', {
        when: format.dateTime(run.finishedAt ?? run.startedAt),
      })}
    >
      {day.runIsBehind && <Banner tone="warning" message={t('run.behind')} />}
      <Figures
        figures={[
          [t('run.day'), format.day(run.date)],
          [t('run.goals'), counted(run.goals)],
          [t('run.fills'), counted(run.fills)],
          [t('run.orders'), counted(run.orders)],
        ]}
      />
      {failedGoals > 0 && (
        <Banner
          tone="danger"
          title={t('run.failed', { total: counted(failedGoals) })}
          message={t('run.failedHint')}
        />
      )}
      <Table
        label={t('run.failures')}
        items={day.failures}
        keyOf={failure => failure.goalId}
        empty={null}
        columns={[
          { title: t('run.symbol'), cell: failure => failure.variableSymbol },
          { title: t('run.day'), cell: failure => format.day(failure.date) },
          { title: t('run.cause'), flex: 3, cell: failure => failure.message },
        ]}
      />
    </Section>
  )
}
