import { useSuspenseQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { assumptions } from '@autoinvest/contract/assumptions'
import { driftChange } from '@autoinvest/contract/operations'

import { Section } from '@/components/common/section'
import { Drafts } from '@/components/staff/draft'
import { DatedRates } from '@/components/staff/settings/dated-rates'
import { DipSettings } from '@/components/staff/settings/dip-settings'
import { PercentForm } from '@/components/staff/settings/percent-form'
import { saveAssumptions, saveDrift } from '@/lib/api/operations'
import { tradingSettingsQuery } from '@/lib/queries/operations'

export function TradingSettings(): ReactElement {
  const { t } = useTranslation('staff')
  const { data: settings } = useSuspenseQuery(tradingSettingsQuery)
  return (
    <Drafts>
      <DatedRates of="fee" today={settings.today} rates={settings.feeRates} />
      <DatedRates
        of="interest"
        today={settings.today}
        rates={settings.interestRates}
      />
      <Section title={t('drift.title')} hint={t('drift.hint')}>
        <PercentForm
          schema={driftChange}
          saved={{ driftThreshold: settings.driftThreshold }}
          labelOf={() => t('drift.label')}
          saveLabel={t('drift.save')}
          save={saveDrift}
        />
      </Section>
      <Section title={t('assumptions.title')} hint={t('assumptions.hint')}>
        <PercentForm
          schema={assumptions}
          saved={settings.assumptions}
          labelOf={name => t(`assumptions.${name}`)}
          saveLabel={t('assumptions.save')}
          save={saveAssumptions}
        />
      </Section>
      <DipSettings />
    </Drafts>
  )
}
