import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { Difference } from '@autoinvest/contract/reconciliation'

import { Banner } from '@/components/common/banner'
import { Section } from '@/components/common/section'
import { Lines } from '@/components/staff/bank/cells'
import { Table } from '@/components/staff/table'
import { useFormat } from '@/hooks/use-format'

import { BookingButton } from './booking-button'

/** The oldest; the rest move up as these are booked. */
const SHOWN = 100

export function Differences({
  differences,
}: {
  differences: Difference[]
}): ReactElement {
  const { t } = useTranslation('staffReconciliation')
  const format = useFormat()
  const number = differences.length
  return (
    <Section
      title={t('differences.title')}
      hint={
        number > SHOWN
          ? t('differences.oldest', { number, shown: SHOWN })
          : undefined
      }
    >
      <Table
        label={t('differences.title')}
        items={differences.slice(0, SHOWN)}
        keyOf={difference => difference.id}
        empty={<Banner tone="success" message={t('agree')} />}
        columns={[
          {
            title: t('differences.what'),
            flex: 3.2,
            cell: ({ title, cause }) => (
              <Lines
                first
                main={title[format.language]}
                notes={[cause[format.language]]}
              />
            ),
          },
          {
            title: t('differences.size'),
            flex: 1.3,
            cell: ({ amountCzk, units, isin }) => (
              <Lines
                main={
                  (units &&
                    t('differences.units', { units: format.units(units) })) ??
                  (amountCzk && format.money(amountCzk, { places: 'exact' })) ??
                  '–'
                }
                notes={[isin]}
              />
            ),
          },
          {
            title: t('differences.since'),
            cell: ({ since, ageDays }) => (
              <Lines
                main={format.day(since)}
                notes={[
                  ageDays > 0 && t('differences.age', { count: ageDays }),
                ]}
              />
            ),
          },
        ]}
        actions={difference =>
          difference.ways.map(way => (
            <BookingButton key={way.id} difference={difference} way={way} />
          ))
        }
      />
    </Section>
  )
}
