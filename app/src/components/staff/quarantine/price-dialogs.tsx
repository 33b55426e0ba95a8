import type { ReactElement } from 'react'
import { Controller } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import {
  correction,
  expectedSplit,
  type QuarantinedPrice,
  splitRatio,
  type StaffFund,
} from '@autoinvest/contract/staff-market'

import { DateField } from '@/components/common/date-field'
import { TextField } from '@/components/common/text-field'
import { useFormat } from '@/hooks/use-format'
import { useZodForm } from '@/hooks/use-zod-form'
import { decideOnPrice, expectSplit } from '@/lib/api/staff-market'

import { FormDialog } from '@/components/staff/form-dialog'

interface Props {
  price: QuarantinedPrice
  onClose: () => void
}

export function CorrectionDialog({ price, onClose }: Props): ReactElement {
  const { t } = useTranslation('staffAlgorithm')
  const format = useFormat()
  const form = useZodForm(correction, { close: '' })
  return (
    <FormDialog
      title={t('prices.correctTitle')}
      message={t('prices.correctMessage', {
        name: price.name,
        day: format.day(price.date),
        previous: `${format.decimal(price.previousClose)}\u00a0${price.currency}`,
      })}
      confirmLabel={t('prices.correct')}
      done={t('prices.corrected')}
      form={form}
      action={typed => decideOnPrice(price, { action: 'correct', ...typed })}
      onClose={onClose}
    >
      {submit => (
        <TextField
          control={form.control}
          name="close"
          label={t('prices.rightClose')}
          kind="decimal"
          suffix={price.currency}
          autoFocus
          onSubmit={submit}
        />
      )}
    </FormDialog>
  )
}

export function SplitDialog({ price, onClose }: Props): ReactElement {
  const { t } = useTranslation('staffAlgorithm')
  const form = useZodForm(splitRatio, { oldUnits: '1', newUnits: '' })
  return (
    <FormDialog
      title={t('prices.splitTitle')}
      message={t('prices.splitMessage', { name: price.name })}
      confirmLabel={t('prices.record')}
      done={t('prices.splitDone')}
      form={form}
      action={typed =>
        decideOnPrice(price, { action: 'split', ...splitRatio.parse(typed) })
      }
      onClose={onClose}
    >
      {submit =>
        (['oldUnits', 'newUnits'] as const).map(name => (
          <TextField
            key={name}
            control={form.control}
            name={name}
            label={t(`prices.${name}`)}
            kind="number"
            onSubmit={submit}
          />
        ))
      }
    </FormDialog>
  )
}

export function ComingSplitDialog({
  fund,
  onClose,
}: {
  fund: StaffFund
  onClose: () => void
}): ReactElement {
  const { t } = useTranslation('staffAlgorithm')
  const form = useZodForm(expectedSplit, { date: '' })
  return (
    <FormDialog
      title={t('prices.comingTitle')}
      message={t('prices.comingMessage', { name: fund.name })}
      confirmLabel={t('prices.announce')}
      done={t('prices.announced')}
      form={form}
      action={({ date }) => expectSplit(fund.isin, date)}
      onClose={onClose}
    >
      {() => (
        <Controller
          control={form.control}
          name="date"
          render={({ field: { value, onChange }, fieldState }) => (
            <DateField
              label={t('prices.comingDay')}
              error={fieldState.error?.message}
              {...{ value, onChange }}
            />
          )}
        />
      )}
    </FormDialog>
  )
}
