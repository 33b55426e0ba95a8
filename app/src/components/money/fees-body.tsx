import { useSuspenseQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Column, Divider } from '@/components/common/layout'
import { Page } from '@/components/common/page'
import { DetailRow } from '@/components/common/rows'
import { Section } from '@/components/common/section'
import { Text } from '@/components/common/text'
import { useFormat } from '@/hooks/use-format'
import { feesQuery } from '@/lib/queries/profile'

import { ComingFee } from './coming-fee'

export function FeesBody(): ReactElement {
  const { t } = useTranslation('settings')
  const { money, percent, rate } = useFormat()
  const { annualFeeRate, fundCosts, example } = useSuspenseQuery(feesQuery).data
  const [lowest, highest] = [
    percent(fundCosts.lowest),
    percent(fundCosts.highest),
  ]
  return (
    <Page title={t('fees.title')}>
      <Section>
        <Column gap="xs">
          <Text color="secondary">{t('fees.only')}</Text>
          <Text variant="balance">
            {t('fees.yearly', { rate: rate(annualFeeRate) })}
          </Text>
        </Column>
        <Text>{t('fees.how')}</Text>
        <ComingFee />
      </Section>
      <Section title={t('fees.funds')}>
        <Text>
          {t(lowest === highest ? 'fees.fundsSame' : 'fees.fundsText', {
            lowest,
            highest,
          })}{' '}
          {t('fees.fundsInside')}
        </Text>
      </Section>
      <Section
        title={t('fees.example', { amount: money(example.investedCzk) })}
        gap="xs"
      >
        <DetailRow
          label={t('fees.ours')}
          value={money(example.feeCzk, { places: 'exact' })}
        />
        <DetailRow
          label={t('fees.fundsAtMost')}
          value={money(example.fundCostsCzk, { places: 'exact' })}
        />
        <Divider />
        <DetailRow
          label={t('fees.total')}
          value={money(example.totalCzk, { places: 'exact' })}
          strong
        />
      </Section>
    </Page>
  )
}
