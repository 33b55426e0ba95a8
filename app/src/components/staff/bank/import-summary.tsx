import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { ImportReport } from '@autoinvest/contract/imports'

import { Banner } from '@/components/common/banner'
import { Column } from '@/components/common/layout'
import { DetailRow } from '@/components/common/rows'
import { Table } from '@/components/staff/table'
import { useFormat } from '@/hooks/use-format'

import { Narrow } from './cells'

const COUNTS = [
  'read',
  'added',
  'changed',
  'queued',
  'debits',
  'known',
  'ignored',
] as const
const DECIMALS = [
  'amount',
  'close',
  'rate',
  'ter',
  'weight',
  'units',
  'price',
  'commission',
]

export function ImportCounts({
  report,
}: {
  report: ImportReport
}): ReactElement {
  const { t } = useTranslation('staffBank')
  const format = useFormat()
  return (
    <Narrow>
      <Column gap="none">
        {COUNTS.filter(name => report[name] > 0 || name === 'added').map(
          name => (
            <DetailRow
              key={name}
              label={t(`imports.counts.${name}`)}
              value={format.decimal(String(report[name]))}
            />
          )
        )}
        {report.creditedCzk !== null && (
          <DetailRow
            strong
            label={t('imports.credited')}
            value={format.money(report.creditedCzk)}
          />
        )}
      </Column>
      {report.warnings.map(warning => (
        <Banner key={warning} tone="warning" message={warning} />
      ))}
    </Narrow>
  )
}

/** The file's own column names stay as they are; a statement's are put in words. */
export function ImportSample({
  report,
}: {
  report: ImportReport
}): ReactElement {
  const { t } = useTranslation('staffBank')
  const format = useFormat()
  const titles: Record<string, string> = t('imports.columns', {
    returnObjects: true,
  })

  function show(column: string, value: unknown): string {
    if (value === null) return '–'
    if (column === 'date') return format.day(String(value))
    return DECIMALS.includes(column)
      ? format.decimal(String(value))
      : String(value)
  }

  return (
    <Table
      label={t('imports.sample')}
      items={[...report.sample.entries()]}
      keyOf={([index]) => String(index)}
      empty={t('imports.noRows')}
      columns={Object.keys(report.sample[0] ?? {}).map(column => ({
        title: titles[column] ?? column,
        flex: { name: 2.5, isin: 1.5 }[column],
        right: DECIMALS.includes(column),
        cell: ([, row]) => show(column, row[column]),
      }))}
    />
  )
}
