import { useSuspenseQueries } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { ModelSlot, StaffFund } from '@autoinvest/contract/staff-market'
import { FAMILIES } from '@autoinvest/core/portfolio/fund'

import { Pill } from '@/components/common/amount'
import { Banner } from '@/components/common/banner'
import { Button } from '@/components/common/button'
import { Row } from '@/components/common/layout'
import { Section } from '@/components/common/section'
import { ActionButton } from '@/components/staff/action-button'
import { Overdue } from '@/components/staff/overdue'
import { Table } from '@/components/staff/table'
import { useConsole } from '@/hooks/use-console'
import { useFormat } from '@/hooks/use-format'
import { dueDayOf } from '@/hooks/use-waited'
import { discardImported } from '@/lib/api/staff-market'
import { fundsQuery, modelsQuery } from '@/lib/queries/staff-market'

import { sharesOf, weighted } from './weights'

function Status({
  versions: [newest],
  unfit,
  proposal,
  imported,
}: ModelSlot): ReactElement {
  const { t } = useTranslation('staffAlgorithm')
  if (imported && unfit.length === 0)
    return (
      <Row gap="xs" wrap>
        <Pill label={t('models.imported')} tone="warning" />
        <Overdue dueOn={dueDayOf('models', imported.at)} />
      </Row>
    )
  if (!newest) return <Pill label={t('models.missing')} tone="warning" />
  if (unfit.length > 0) return <Pill label={t('models.unfit')} tone="danger" />
  if (proposal) return <Pill label={t('models.cheaper')} tone="info" />
  return newest.inForce ? (
    <Pill label={t('models.current')} tone="success" />
  ) : (
    <Pill label={t('models.scheduled')} />
  )
}

function Actions(slot: ModelSlot): ReactElement {
  const { t } = useTranslation('staffAlgorithm')
  const { openItem } = useConsole()
  const { family, riskLevel, proposal, imported } = slot
  const name = t('models.name', { family: t(`family.${family}`), riskLevel })
  const opens = (label: string, origin?: string): ReactElement => (
    <Button
      label={label}
      aria-label={`${label}: ${name}`}
      variant={origin ? 'primary' : 'quiet'}
      compact
      onPress={() =>
        openItem([family, riskLevel, origin].filter(Boolean).join('-'))
      }
    />
  )
  return (
    <>
      {imported && opens(t('models.try'), 'imported')}
      {imported && (
        <ActionButton
          does="model.discard"
          label={t('models.discard')}
          title={t('models.discardTitle')}
          message={t('models.discardMessage', { name })}
          done={t('models.discarded')}
          action={() => discardImported(slot)}
        />
      )}
      {!imported && proposal && opens(t('models.review'), 'proposal')}
      {opens(t('edit'))}
    </>
  )
}

export function ModelList(): ReactElement {
  const { t } = useTranslation('staffAlgorithm')
  const format = useFormat()
  const [{ data: slots }, { data: list }] = useSuspenseQueries({
    queries: [modelsQuery, fundsQuery],
  })
  const funds = new Map(list.map(fund => [fund.isin, fund]))

  const meanOf =
    (figure: (fund: StaffFund) => number) =>
    ({ versions: [newest] }: ModelSlot): string =>
      newest ? format.percent(weighted(newest.weights, funds, figure)) : '–'

  return (
    <>
      {!list.some(fund => fund.approved) && (
        <Section>
          <Banner message={t('models.noFunds')} />
        </Section>
      )}
      {FAMILIES.map(family => (
        <Section key={family} title={t(`family.${family}`)}>
          <Table
            label={t(`family.${family}`)}
            items={slots.filter(slot => slot.family === family)}
            keyOf={slot => String(slot.riskLevel)}
            empty={null}
            columns={[
              {
                title: t('models.model'),
                flex: 0.7,
                cell: ({ riskLevel }) => t('models.risk', { riskLevel }),
              },
              {
                title: t('models.shares'),
                flex: 0.6,
                cell: meanOf(sharesOf),
              },
              {
                title: t('funds.ter'),
                flex: 0.9,
                cell: meanOf(fund => Number(fund.ter)),
              },
              {
                title: t('models.version'),
                flex: 1.2,
                cell: ({ versions: [newest] }) =>
                  newest
                    ? t('models.since', {
                        version: newest.version,
                        day: format.day(newest.validFrom),
                      })
                    : '–',
              },
              {
                title: t('status'),
                flex: 1.3,
                cell: slot => <Status {...slot} />,
              },
            ]}
            actionsFlex={2.6}
            actions={slot => <Actions {...slot} />}
          />
        </Section>
      ))}
    </>
  )
}
