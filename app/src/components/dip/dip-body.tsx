import { useSuspenseQueries } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { DIP_PAPERS } from '@autoinvest/contract/dip-words'

import { Banner } from '@/components/common/banner'
import { IconBadge } from '@/components/common/icon'
import { Column } from '@/components/common/layout'
import { Page } from '@/components/common/page'
import { DetailRow, ListRow } from '@/components/common/rows'
import { Section } from '@/components/common/section'
import { useFormat } from '@/hooks/use-format'
import { useGo } from '@/hooks/use-go'
import { dipQuery } from '@/lib/queries/dip'
import { goalsQuery } from '@/lib/queries/goals'
import { staysOpen } from '@/lib/utils/goal-state'

import { DipDocumentRows } from './document-rows'
import { ElsewhereRow } from './elsewhere-row'
import { EmployerSection } from './employer-section'
import { DeductionMeter, UnlockRow } from './meter'

export function DipBody(): ReactElement {
  const { t } = useTranslation('dip')
  const format = useFormat()
  const go = useGo()
  const [{ data: dip }, { data: all }] = useSuspenseQueries({
    queries: [dipQuery, goalsQuery],
  })
  const goals = all.items.filter(goal => goal.dip && staysOpen(goal))
  const funded = goals.find(goal => goal.locked && Number(goal.valueCzk) > 0)

  if (dip.endedOn)
    return (
      <Page title={t('title')}>
        <Section>
          <Banner message={t('ended', { day: format.day(dip.endedOn) })} />
          <Column gap="none">
            <DipDocumentRows />
          </Column>
        </Section>
      </Page>
    )
  return (
    <Page
      title={t('title')}
      refreshable
      aside={
        <>
          <Section
            title={t('documents.title')}
            hint={t('documents.hint')}
            gap="none"
          >
            <DipDocumentRows />
            {dip.employerSymbol && (
              <ListRow
                leading={<IconBadge name="document" tone="neutral" />}
                label={DIP_PAPERS.contract[format.language]}
                onPress={() => go.to('DipFile', { id: 'contract' })}
              />
            )}
          </Section>
          <Section title={t('contract')} gap="none">
            <DetailRow label={t('opened')} value={format.day(dip.openedOn)} />
            <UnlockRow dip={dip} />
            {funded && (
              <ListRow
                icon="withdrawal"
                label={t('ending.open')}
                onPress={() => go.to('Withdraw', { goalId: funded.id })}
              />
            )}
          </Section>
        </>
      }
    >
      <Section title={t('own')}>
        <DeductionMeter dip={dip} />
        <Column gap="none">
          <DetailRow label={t('paid')} value={format.money(dip.ownCzk)} />
          <ElsewhereRow dip={dip} />
        </Column>
      </Section>
      <EmployerSection dip={dip} goals={goals} />
    </Page>
  )
}
