import { useSuspenseQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Banner } from '@/components/common/banner'
import { Column, Divider } from '@/components/common/layout'
import { Page } from '@/components/common/page'
import { DetailRow } from '@/components/common/rows'
import { Section } from '@/components/common/section'
import { Text } from '@/components/common/text'
import { useFormat } from '@/hooks/use-format'
import { feesQuery } from '@/lib/queries/profile'

export default function Fees(): ReactElement {
  const { t } = useTranslation('settings')
  const { day, money, percent } = useFormat()
  const { annualFeeRate, nextRate, fundCosts, example } =
    useSuspenseQuery(feesQuery).data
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
            {t('fees.yearly', { rate: percent(annualFeeRate) })}
          </Text>
        </Column>
        <Text>{t('fees.how')}</Text>
        {nextRate && (
          <Banner
            message={t('fees.next', {
              rate: percent(nextRate.rate),
              day: day(nextRate.validFrom),
            })}
          />
        )}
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
