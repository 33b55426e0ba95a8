import { useSuspenseQuery } from '@tanstack/react-query'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { addDays } from '@autoinvest/core/calendar/days'
import { pragueDay } from '@autoinvest/core/calendar/prague'

import { DateField } from '@/components/common/date-field'
import { Row } from '@/components/common/layout'
import { Section } from '@/components/common/section'
import { Narrow } from '@/components/staff/bank/cells'
import { DownloadButton } from '@/components/staff/download-button'
import { healthQuery } from '@/lib/queries/staff'

export function HoldingsExport(): ReactElement {
  const { t } = useTranslation('staffCompliance')
  const { now } = useSuspenseQuery(healthQuery).data
  const [date, setDate] = useState(addDays(pragueDay(new Date(now)), -1))
  return (
    <Section title={t('holdings.title')} hint={t('holdings.hint')}>
      <Narrow>
        <DateField label={t('holdings.day')} value={date} onChange={setDate} />
      </Narrow>
      <Row>
        <DownloadButton
          label={t('holdings.download')}
          path="/staff/holdings.csv"
          params={{ date }}
          fileName={`holdings-${date}.csv`}
        />
      </Row>
    </Section>
  )
}
