import { useSuspenseQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Boundary } from '@/components/common/boundary'
import { Section } from '@/components/common/section'
import { MissingDocuments } from '@/components/staff/documents/missing-documents'
import { Agreement } from '@/components/staff/today/agreement'
import { CustodyTotals } from '@/components/staff/today/custody-totals'
import { HaltSwitch } from '@/components/staff/today/halt-switch'
import { LastRun } from '@/components/staff/today/last-run'
import { MarketAge } from '@/components/staff/today/market-age'
import { workingDayQuery } from '@/lib/queries/operations'

export function WorkingDay(): ReactElement {
  const { t } = useTranslation('staff')
  const { data: day } = useSuspenseQuery(workingDayQuery)
  return (
    <>
      <HaltSwitch halted={day.halted} />
      <Section>
        <Boundary>
          <Agreement />
        </Boundary>
      </Section>
      <MissingDocuments />
      <LastRun day={day} />
      <MarketAge day={day} />
      <Section title={t('custody.title')} hint={t('custody.hint')}>
        <Boundary>
          <CustodyTotals />
        </Boundary>
      </Section>
    </>
  )
}
