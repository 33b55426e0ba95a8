import { useSuspenseQueries } from '@tanstack/react-query'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import type {
  ModelSlot,
  StaffFund,
  StatedWeights,
} from '@autoinvest/contract/staff-market'
import { FAMILIES } from '@autoinvest/core/portfolio/fund'

import { Pill } from '@/components/common/amount'
import { Banner } from '@/components/common/banner'
import { Button } from '@/components/common/button'
import { Page } from '@/components/common/page'
import { Section } from '@/components/common/section'
import { ModelEditor } from '@/components/staff/market/model-editor'
import { weighted } from '@/components/staff/market/weights'
import { Table } from '@/components/staff/table'
import { useFormat } from '@/hooks/use-format'
import { fundsQuery, modelsQuery } from '@/lib/queries/staff-market'

function Status({
  versions: [newest],
  unfit,
  proposal,
}: ModelSlot): ReactElement {
  const { t } = useTranslation('staffAlgorithm')
  if (!newest) return <Pill label={t('models.missing')} tone="warning" />
  if (unfit.length > 0) return <Pill label={t('models.unfit')} tone="danger" />
  if (proposal) return <Pill label={t('models.cheaper')} tone="info" />
  return newest.inForce ? (
    <Pill label={t('models.current')} tone="success" />
  ) : (
    <Pill label={t('models.scheduled')} />
  )
}

export default function Models(): ReactElement {
  const { t } = useTranslation('staffAlgorithm')
  const format = useFormat()
  const [{ data: slots }, { data: list }] = useSuspenseQueries({
    queries: [modelsQuery, fundsQuery],
  })
  const funds = new Map(list.map(fund => [fund.isin, fund]))
  const [editing, setEditing] = useState<{
    slot: ModelSlot
    start: StatedWeights
  }>()
  if (editing)
    return (
      <ModelEditor
        {...editing}
        funds={funds}
        onClose={() => setEditing(undefined)}
      />
    )

  const meanOf =
    (figure: (fund: StaffFund) => number) =>
    ({ versions: [newest] }: ModelSlot): string =>
      newest ? format.percent(weighted(newest.weights, funds, figure)) : '–'

  return (
    <Page title={t('models.title')} full refreshable>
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
                cell: meanOf(fund => Number(fund.assetClass === 'equity')),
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
            actions={slot => {
              const { proposal, versions } = slot
              const name = t('models.name', {
                family: t(`family.${family}`),
                riskLevel: slot.riskLevel,
              })
              const opens = (
                label: string,
                start: StatedWeights,
                variant?: 'quiet'
              ): ReactElement => (
                <Button
                  label={label}
                  aria-label={`${label}: ${name}`}
                  variant={variant}
                  compact
                  onPress={() => setEditing({ slot, start })}
                />
              )
              return (
                <>
                  {proposal && opens(t('models.review'), proposal)}
                  {opens(t('edit'), versions[0]?.weights ?? [], 'quiet')}
                </>
              )
            }}
          />
        </Section>
      ))}
    </Page>
  )
}
