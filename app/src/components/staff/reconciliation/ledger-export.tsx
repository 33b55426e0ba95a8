import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import styled from 'styled-components/native'

import { type Day, firstDayOf, monthOf } from '@autoinvest/core/calendar/days'

import { DateField } from '@/components/common/date-field'
import { Row } from '@/components/common/layout'
import { Section } from '@/components/common/section'
import { DownloadButton } from '@/components/staff/download-button'

export function LedgerExport({ today }: { today: Day }): ReactElement {
  const { t } = useTranslation('staffReconciliation')
  const [period, setPeriod] = useState({
    from: firstDayOf(monthOf(today)),
    to: today,
  })
  return (
    <Section title={t('ledger.title')} hint={t('ledger.hint')}>
      <Row wrap align="flex-start">
        {(['from', 'to'] as const).map(end => (
          <Slot key={end}>
            <DateField
              label={t(`ledger.${end}`)}
              value={period[end]}
              onChange={day => setPeriod({ ...period, [end]: day })}
            />
          </Slot>
        ))}
      </Row>
      <Row>
        <DownloadButton
          label={t('ledger.download')}
          path="/staff/ledger.csv"
          params={period}
          fileName={`ledger-${period.from}-${period.to}.csv`}
        />
      </Row>
    </Section>
  )
}

const Slot = styled.View`
  flex: 1 1 200px;
  max-width: 360px;
`
