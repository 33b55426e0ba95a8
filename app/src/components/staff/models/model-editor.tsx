import type { ReactElement } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import {
  type ModelDraft,
  modelDraft,
  type ModelSlot,
  type StatedWeights,
  typedPercent,
} from '@autoinvest/contract/staff-market'
import { shareText, WHOLE } from '@autoinvest/core/money/amounts'
import { sumBy } from '@autoinvest/core/money/decimal'

import { Pill } from '@/components/common/amount'
import { Banner } from '@/components/common/banner'
import { Button } from '@/components/common/button'
import { Row } from '@/components/common/layout'
import { Page } from '@/components/common/page'
import { Section } from '@/components/common/section'
import { DraftGuard } from '@/components/staff/draft'
import { May } from '@/components/staff/may'
import { useDryRun } from '@/hooks/data/use-dry-run'
import { useFormat } from '@/hooks/use-format'
import { useZodForm } from '@/hooks/use-zod-form'
import { percentToType } from '@/lib/utils/typed-percent'

import { DryRunResult } from './dry-run-result'
import { PublishButton } from './publish-button'
import { Versions } from './versions'
import { WeightFields } from './weight-fields'
import { type Funds, sharesOf, weighted } from './weights'

interface Props {
  /** As it stood when the editor opened. */
  slot: ModelSlot
  start: StatedWeights
  funds: Funds
  /** Where `start` comes from, if not from the newest version. */
  origin: 'proposal' | 'imported' | null
}

/** Edits the next version of one model. It can be published only after its dry run. */
export function ModelEditor({
  slot,
  start,
  funds,
  origin,
}: Props): ReactElement {
  const { t } = useTranslation('staffAlgorithm')
  const format = useFormat()
  const { family, riskLevel, versions } = slot
  const form = useZodForm(modelDraft, {
    family,
    riskLevel,
    weights: start.map(({ isin, weight }) => ({
      isin,
      percent: percentToType(weight, format.language),
    })),
  })
  const draft: ModelDraft = {
    family,
    riskLevel,
    weights: useWatch({ control: form.control, name: 'weights' }),
  }
  const typed = draft.weights.map(({ isin, percent }) => ({
    isin,
    weight: typedPercent.safeParse(percent).data ?? 0n,
  }))
  const total = sumBy(typed, ({ weight }) => weight)
  const { tally, running, start: startDryRun } = useDryRun(draft)
  const name = t('models.name', { family: t(`family.${family}`), riskLevel })
  const [newest] = versions
  const shares = (weights: StatedWeights): string =>
    format.percent(weighted(weights, funds, sharesOf))
  const drafted = shares(
    typed.map(({ isin, weight }) => ({ isin, weight: shareText(weight) }))
  )

  return (
    <Page title={name} full>
      <Section
        title={t('models.next', { version: (newest?.version ?? 0) + 1 })}
        hint={
          newest
            ? t('models.sharesChange', {
                drafted,
                before: shares(newest.weights),
              })
            : t('models.sharesDrafted', { drafted })
        }
        action={
          <Pill
            label={t('models.total', {
              total: format.percent(shareText(total), { places: 4 }),
            })}
            tone={total === WHOLE ? 'success' : 'danger'}
          />
        }
      >
        {origin && <Banner message={t(`models.origin.${origin}`)} />}
        <WeightFields form={form} funds={funds} />
      </Section>

      <Section
        title={t('dryRun.title')}
        hint={t(total === WHOLE ? 'dryRun.hint' : 'dryRun.needsWhole')}
      >
        <Row>
          <May does="model.dry-run">
            <Button
              label={t('dryRun.start')}
              variant={tally?.finished ? 'quiet' : 'primary'}
              compact
              needsNetwork
              busy={running}
              disabled={total !== WHOLE}
              onPress={form.handleSubmit(() => startDryRun())}
            />
          </May>
        </Row>
        {tally && <DryRunResult tally={tally} funds={funds} />}
        {tally?.finished && (
          <Row>
            <PublishButton
              {...{ name, draft, versions }}
              affected={format.decimal(String(tally.affected))}
            />
          </Row>
        )}
      </Section>

      {versions.length > 0 && <Versions versions={versions} funds={funds} />}
      <DraftGuard unsaved={form.formState.isDirty} />
    </Page>
  )
}
