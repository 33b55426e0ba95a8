import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { DipEnding } from '@autoinvest/contract/dip'

import { Column } from '@/components/common/layout'
import { DetailRow } from '@/components/common/rows'
import { Section } from '@/components/common/section'
import { Text } from '@/components/common/text'
import { useFormat } from '@/hooks/use-format'

export function ClawbackSection({
  ending,
}: {
  ending: DipEnding
}): ReactElement {
  const { t } = useTranslation('dip')
  const format = useFormat()
  const lines = ending.years
    .flatMap(({ year, deductedCzk, employerCzk }) => [
      { label: t('meter.deduction', { year }), amount: deductedCzk },
      { label: t('employer.meter', { year }), amount: employerCzk },
    ])
    .filter(line => Number(line.amount) > 0)
  const notes = [
    ['clawback.forfeit', ending.forfeitCzk],
    ['clawback.gain', ending.taxableGainCzk],
  ] as const
  return (
    <Section
      title={t('clawback.title')}
      hint={t(lines.length > 0 ? 'clawback.hint' : 'clawback.nothing')}
    >
      {lines.length > 0 && (
        <Column gap="none">
          {lines.map(({ label, amount }) => (
            <DetailRow key={label} label={label} value={format.money(amount)} />
          ))}
          <DetailRow
            strong
            label={t('clawback.tax', { rate: format.percent(ending.taxRate) })}
            value={format.money(ending.taxCzk)}
          />
        </Column>
      )}
      {notes
        .filter(([, amount]) => Number(amount) > 0)
        .map(([key, amount]) => (
          <Text key={key} color="secondary">
            {t(key, { amount: format.money(amount) })}
          </Text>
        ))}
    </Section>
  )
}
