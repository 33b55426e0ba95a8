import { useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { ListRow } from '@/components/common/rows'
import { Section } from '@/components/common/section'
import { useFormat } from '@/hooks/use-format'
import { useGo } from '@/hooks/use-go'
import { feesQuery, profileQuery } from '@/lib/queries/profile'

export function InvestingSection(): ReactElement {
  const { t } = useTranslation('settings')
  const go = useGo()
  const format = useFormat()
  const { data: profile } = useQuery(profileQuery)
  const { data: fees } = useQuery(feesQuery)
  return (
    <Section title={t('groups.investing')} gap="none">
      {profile?.maskedIban !== null && (
        <ListRow
          icon="bank"
          label={t('account.title')}
          hint={profile?.maskedIban}
          onPress={() => go.to('BankAccount')}
        />
      )}
      <ListRow
        icon="clipboard"
        label={t('questionnaire.label')}
        hint={
          profile?.riskScore
            ? t('questionnaire.score', { score: profile.riskScore })
            : undefined
        }
        onPress={() => go.to('Questionnaire')}
      />
      <ListRow
        icon="percent"
        label={t('fees.title')}
        value={
          fees && t('fees.yearly', { rate: format.rate(fees.annualFeeRate) })
        }
        onPress={() => go.to('Fees')}
      />
    </Section>
  )
}
