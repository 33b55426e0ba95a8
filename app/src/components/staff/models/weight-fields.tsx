import { type ReactElement, useState } from 'react'
import { useFieldArray, type UseFormReturn } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import styled from 'styled-components/native'

import type { ModelDraft } from '@autoinvest/contract/staff-market'
import { fitsFamily } from '@autoinvest/core/portfolio/picker'

import { Pill } from '@/components/common/amount'
import { Button, IconButton } from '@/components/common/button'
import { Dialog } from '@/components/common/dialog'
import { FieldNote } from '@/components/common/field'
import { Column, Row } from '@/components/common/layout'
import { ListRow } from '@/components/common/rows'
import { Text } from '@/components/common/text'
import { TextField } from '@/components/common/text-field'
import { useFormat } from '@/hooks/use-format'

import { FundName } from '@/components/staff/funds/fund-name'
import type { Funds } from './weights'

interface Props<Output> {
  form: UseFormReturn<ModelDraft, unknown, Output>
  funds: Funds
}

/** A row for each fund of a draft, and the choice of another. */
export function WeightFields<Output>({
  form,
  funds,
}: Props<Output>): ReactElement {
  const { t } = useTranslation('staffAlgorithm')
  const format = useFormat()
  const { control, formState } = form
  const { fields, append, remove } = useFieldArray({ control, name: 'weights' })
  const [adding, setAdding] = useState(false)
  const usable = [...funds.values()].filter(
    fund => fund.approved && fitsFamily(fund, form.getValues('family'))
  )
  const offered = usable.filter(
    fund => !fields.some(({ isin }) => isin === fund.isin)
  )

  return (
    <>
      {fields.map(({ id, isin }, index) => {
        const fund = funds.get(isin)!
        const error = formState.errors.weights?.[index]?.percent?.message
        return (
          <Row key={id} gap="sm">
            <Column gap="xs" align="flex-start" grow>
              <FundName {...fund} />
              {!usable.includes(fund) && (
                <Pill label={t('models.unusable')} tone="danger" />
              )}
              {!fund.lastCloseOn && (
                <Pill label={t('funds.noClose')} tone="warning" />
              )}
              {error && <FieldNote error={error} />}
            </Column>
            <Percent>
              <TextField
                control={control}
                name={`weights.${index}.percent`}
                label={t('models.weightOf', fund)}
                hideLabel
                kind="decimal"
                suffix="%"
              />
            </Percent>
            <IconButton
              icon="trash"
              color="secondary"
              label={t('models.remove', fund)}
              onPress={() => remove(index)}
            />
          </Row>
        )
      })}
      <Row>
        <Button
          label={t('models.add')}
          icon="plus"
          variant="quiet"
          compact
          onPress={() => setAdding(true)}
        />
      </Row>
      <Dialog
        visible={adding}
        title={t('models.add')}
        onClose={() => setAdding(false)}
      >
        <Column gap="none">
          {offered.length === 0 && (
            <Text color="secondary">{t('models.noneToAdd')}</Text>
          )}
          {offered.map(({ isin, name, ticker, exposure, ter }) => (
            <ListRow
              key={isin}
              label={name}
              hint={`${ticker} · ${exposure} · ${format.percent(ter)}`}
              onPress={() => {
                append({ isin, percent: '' })
                setAdding(false)
              }}
            />
          ))}
        </Column>
      </Dialog>
    </>
  )
}

const Percent = styled.View`
  width: 128px;
`
