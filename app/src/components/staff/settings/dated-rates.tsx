import { type ReactElement, useState } from 'react'
import { Controller } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import * as z from 'zod'

import {
  newFeeRate,
  newInterestRate,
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
import {
  cancelFee,
  cancelInterest,
  scheduleFee,
  scheduleInterest,
} from '@/lib/api/operations'
import { fractionOfPercent } from '@/lib/utils/typed-percent'

import { FieldSlot } from './field-slot'

interface NewRate {
  validFrom: string
  rate: string
}

interface Props {
  of: 'fee' | 'interest'
  today: string
}

const typedAsPercent = (
  schema: typeof newFeeRate
): z.ZodType<NewRate, NewRate> =>
  schema.extend({
    rate: z.string().transform(fractionOfPercent).pipe(schema.shape.rate),
  })

/** `lead` is how many days ahead a change must be dated. */
const KINDS = {
  fee: {
    schema: typedAsPercent(newFeeRate),
    schedule: scheduleFee,
    cancel: cancelFee,
    lead: 1,
  },
  interest: {
    schema: typedAsPercent(newInterestRate),
    schedule: scheduleInterest,
    cancel: cancelInterest,
    lead: 0,
  },
}
const FINE = { places: 4 }

function RateForm({ of, today }: Props): ReactElement {
  const { schema, schedule, lead } = KINDS[of]
  const { t } = useTranslation('staff')
  const format = useFormat()
  const { control, handleSubmit, reset, formState } = useZodForm(schema, {
    validFrom: '',
    rate: '',
  })
  const [asked, setAsked] = useState<NewRate | null>(null)
  const submit = handleSubmit(setAsked)
  useReportDraft(formState.isDirty)
  return (
    <>
      <Row wrap gap="lg" align="flex-start">
        <FieldSlot>
          <TextField
            control={control}
            name="rate"
            label={t(`${of}.rate`)}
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
                label={t(`${of}.validFrom`)}
                min={addDays(today, lead)}
                error={fieldState.error?.message}
                {...{ value, onChange }}
              />
            )}
          />
        </FieldSlot>
      </Row>
      <Button
        label={t(`${of}.schedule`)}
        compact
        needsNetwork
        onPress={submit}
      />
      {asked && (
        <ActionDialog
          title={t(`${of}.question`)}
          message={t(`${of}.message`, {
            rate: format.percent(asked.rate, FINE),
            day: format.day(asked.validFrom),
          })}
          confirmLabel={t(`${of}.schedule`)}
          done={t(`${of}.scheduled`)}
          action={() => schedule(asked).then(() => reset())}
          onClose={() => setAsked(null)}
        />
      )}
    </>
  )
}

export function DatedRates({
  of,
  today,
  rates,
}: Props & { rates: TradingSettings['feeRates'] }): ReactElement {
  const { t } = useTranslation('staff')
  const format = useFormat()
  const inForce = rates.find(({ validFrom }) => (validFrom ?? '') <= today)
  return (
    <Section title={t(`${of}.title`)} hint={t(`${of}.hint`)}>
      <Column gap="none">
        {rates.map(dated => {
          const { validFrom: from, rate } = dated
          const cancel = from !== null && from > today && (
            <ActionButton
              does={`${of}.cancel`}
              label={t('fee.cancel')}
              title={t(`${of}.cancelQuestion`)}
              message={t('fee.cancelMessage')}
              done={t(`${of}.cancelled`)}
              action={() => KINDS[of].cancel(from)}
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
                dated === inForce ? (
                  <Pill label={t('fee.inForce')} tone="success" />
                ) : (
                  cancel
                )
              }
            />
          )
        })}
      </Column>
      <May does={`${of}.schedule`}>
        <RateForm of={of} today={today} />
      </May>
    </Section>
  )
}
