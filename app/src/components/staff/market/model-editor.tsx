import { type ReactElement, useState } from 'react'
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
import { ConfirmDialog } from '@/components/common/confirm-dialog'
import { DateField } from '@/components/common/date-field'
import { Row } from '@/components/common/layout'
import { Page } from '@/components/common/page'
import { Section } from '@/components/common/section'
import { Text } from '@/components/common/text'
import { ActionButton } from '@/components/staff/action-button'
import { Table } from '@/components/staff/table'
import { useFormat } from '@/hooks/use-format'
import { useZodForm } from '@/hooks/use-zod-form'
import { publishModel } from '@/lib/api/staff-market'

import { percentToType } from '@/lib/utils/typed-percent'
import { FundName } from './fund-name'
import { useDryRun } from '@/hooks/data/use-dry-run'
import { Versions } from './versions'
import { WeightFields } from './weight-fields'
import { type Funds } from './weights'

interface Props {
  /** As it stood when the editor opened. */
  slot: ModelSlot
  /** The newest version's weights, or the picker's proposal. */
  start: StatedWeights
  funds: Funds
  onClose: () => void
}

/** Edits the next version of one model. It can be published only after its dry run. */
export function ModelEditor({
  slot,
  start,
  funds,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation(['staffAlgorithm', 'common'])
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
  const total = sumBy(
    draft.weights,
    ({ percent }) => typedPercent.safeParse(percent).data ?? 0n
  )
  const { tally, running, start: startDryRun } = useDryRun(draft)
  const [validFrom, setValidFrom] = useState('')
  const [leaving, setLeaving] = useState(false)
  const { isDirty } = form.formState
  const name = t('models.name', { family: t(`family.${family}`), riskLevel })
  const replaces = versions[0]?.version ?? 0
  const { goals = 0, affected = 0 } = tally ?? {}
  const counts = {
    goals: format.decimal(String(goals)),
    affected: format.decimal(String(affected)),
  }

  return (
    <Page
      title={name}
      full
      onBack={() => (isDirty ? setLeaving(true) : onClose())}
    >
      <Section
        title={t('models.next', { version: replaces + 1 })}
        action={
          <Pill
            label={t('models.total', {
              total: format.percent(shareText(total), { places: 4 }),
            })}
            tone={total === WHOLE ? 'success' : 'danger'}
          />
        }
      >
        {start === slot.proposal && <Banner message={t('models.proposed')} />}
        <WeightFields form={form} funds={funds} />
      </Section>

      <Section
        title={t('dryRun.title')}
        hint={t(total === WHOLE ? 'dryRun.hint' : 'dryRun.needsWhole')}
      >
        <Row>
          <Button
            label={t('dryRun.start')}
            variant={tally?.finished ? 'quiet' : 'primary'}
            compact
            needsNetwork
            busy={running}
            disabled={total !== WHOLE}
            onPress={form.handleSubmit(() => startDryRun())}
          />
        </Row>
        {tally && (
          <>
            <Text role="status" bold>
              {t(tally.finished ? 'dryRun.result' : 'dryRun.progress', counts)}
            </Text>
            <Table
              label={t('dryRun.title')}
              items={[...tally.funds]}
              keyOf={([isin]) => isin}
              empty={null}
              columns={[
                {
                  title: t('funds.fund'),
                  flex: 3,
                  cell: ([isin]) => <FundName {...funds.get(isin)!} />,
                },
                {
                  title: t('dryRun.sold'),
                  right: true,
                  cell: ([, { sold }]) =>
                    format.money(sold, { places: 'exact' }),
                },
                {
                  title: t('dryRun.bought'),
                  right: true,
                  cell: ([, { bought }]) =>
                    format.money(bought, { places: 'exact' }),
                },
              ]}
            />
          </>
        )}
        {tally?.finished && (
          <Row>
            <ActionButton
              label={t('publish.label')}
              variant="primary"
              title={t('publish.title', { name })}
              message={t('publish.message', counts)}
              done={t('publish.done')}
              action={async () => {
                await publishModel({
                  ...draft,
                  replaces,
                  validFrom: validFrom || undefined,
                })
                onClose()
              }}
            >
              <DateField
                label={t('models.validFrom')}
                hint={t('publish.validFromHint')}
                value={validFrom}
                onChange={setValidFrom}
              />
            </ActionButton>
          </Row>
        )}
      </Section>

      {versions.length > 0 && <Versions versions={versions} funds={funds} />}
      <ConfirmDialog
        visible={leaving}
        title={t('common:leave.title')}
        message={t('common:leave.message')}
        confirmLabel={t('common:leave.confirm')}
        cancelLabel={t('common:leave.stay')}
        onConfirm={onClose}
        onClose={() => setLeaving(false)}
      />
    </Page>
  )
}
