import { type ReactElement, useState } from 'react'
import { Controller } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import * as z from 'zod'

import {
  newFeeRate,
  type TradingSettings,
} from '@autoinvest/contract/operations'
import { addDays } from '@autoinvest/core/calendar/days'

import { Pill } from '@/components/common/amount'
import { Button } from '@/components/common/button'
import { DateField } from '@/components/common/date-field'
import { Column, Row } from '@/components/common/layout'
import { ListRow } from '@/components/common/rows'
import { Section } from '@/components/common/section'
import { TextField } from '@/components/common/text-field'
import { ActionButton, ActionDialog } from '@/components/staff/action-button'
import { useReportDraft } from '@/components/staff/draft'
import { May } from '@/components/staff/may'
import { useFormat } from '@/hooks/use-format'
import { useZodForm } from '@/hooks/use-zod-form'
import { cancelFee, scheduleFee } from '@/lib/api/operations'
import { fractionOfPercent } from '@/lib/utils/typed-percent'

import { FieldSlot } from './field-slot'

const typedFee = newFeeRate.extend({
  rate: z.string().transform(fractionOfPercent).pipe(newFeeRate.shape.rate),
})
const FINE = { places: 4 }

function NewFee({ today }: { today: string }): ReactElement {
  const { t } = useTranslation('staff')
  const format = useFormat()
  const { control, handleSubmit, reset, formState } = useZodForm(typedFee, {
    validFrom: '',
    rate: '',
  })
  const [asked, setAsked] = useState<z.output<typeof typedFee> | null>(null)
  const submit = handleSubmit(setAsked)
  useReportDraft(formState.isDirty)
  return (
    <>
      <Row wrap gap="lg" align="flex-start">
        <FieldSlot>
          <TextField
            control={control}
            name="rate"
            label={t('fee.rate')}
            kind="decimal"
            suffix="%"
            onSubmit={submit}
          />
        </FieldSlot>
        <FieldSlot>
          <Controller
            control={control}
            name="validFrom"
            render={({ field: { value, onChange }, fieldState }) => (
              <DateField
                label={t('fee.validFrom')}
                min={addDays(today, 1)}
                error={fieldState.error?.message}
                {...{ value, onChange }}
              />
            )}
          />
        </FieldSlot>
      </Row>
      <Button label={t('fee.schedule')} compact needsNetwork onPress={submit} />
      {asked && (
        <ActionDialog
          title={t('fee.question')}
          message={t('fee.message', {
            rate: format.percent(asked.rate, FINE),
            day: format.day(asked.validFrom),
          })}
          confirmLabel={t('fee.schedule')}
          done={t('fee.scheduled')}
          action={() => scheduleFee(asked).then(() => reset())}
          onClose={() => setAsked(null)}
        />
      )}
    </>
  )
}

export function FeeRates({ today, feeRates }: TradingSettings): ReactElement {
  const { t } = useTranslation('staff')
  const format = useFormat()
  const inForce = feeRates.find(({ validFrom }) => (validFrom ?? '') <= today)
  return (
    <Section title={t('fee.title')} hint={t('fee.hint')}>
      <Column gap="none">
        {feeRates.map(fee => {
          const { validFrom: from, rate } = fee
          const cancel = from !== null && from > today && (
            <ActionButton
              does="fee.cancel"
              label={t('fee.cancel')}
              title={t('fee.cancelQuestion')}
              message={t('fee.cancelMessage')}
              done={t('fee.cancelled')}
              action={() => cancelFee(from)}
            />
          )
          return (
            <ListRow
              key={from}
              label={t('fee.yearly', { rate: format.percent(rate, FINE) })}
              hint={
                from ? t('fee.from', { day: format.day(from) }) : t('fee.first')
              }
              trailing={
                fee === inForce ? (
                  <Pill label={t('fee.inForce')} tone="success" />
                ) : (
                  cancel
                )
              }
            />
          )
        })}
      </Column>
      <May does="fee.schedule">
        <NewFee today={today} />
      </May>
    </Section>
  )
}
