import { useSuspenseQueries } from '@tanstack/react-query'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { EmptyState } from '@/components/common/empty-state'
import { Page } from '@/components/common/page'
import { fundsQuery, modelsQuery } from '@/lib/queries/staff-market'

import { ModelEditor } from './model-editor'

/** `id` is a family, a risk level and where the draft starts: `classic-3-proposal`. */
export function OpenModel({ id }: { id: string }): ReactElement {
  const { t } = useTranslation('staffAlgorithm')
  const [{ data: slots }, { data: funds }] = useSuspenseQueries({
    queries: [modelsQuery, fundsQuery],
  })
  const [family, level, source] = id.split('-')
  // Kept as it stood, so that a colleague's newer version refuses this draft.
  const [slot] = useState(() =>
    slots.find(
      each => each.family === family && each.riskLevel === Number(level)
    )
  )
  if (!slot)
    return (
      <Page title={t('models.title')} plain>
        <EmptyState
          icon="pie-chart"
          title={t('models.unknown')}
          hint={t('models.unknownHint')}
        />
      </Page>
    )
  const starts = { proposal: slot.proposal, imported: slot.imported?.weights }
  const origin = source === 'proposal' || source === 'imported' ? source : null
  const start = origin && starts[origin]
  return (
    <ModelEditor
      slot={slot}
      start={start ?? slot.versions[0]?.weights ?? []}
      origin={start ? origin : null}
      funds={new Map(funds.map(fund => [fund.isin, fund]))}
    />
  )
}
