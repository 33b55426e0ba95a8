import { useSuspenseQuery } from '@tanstack/react-query'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import * as z from 'zod'

import { newDipLimits } from '@autoinvest/contract/dip'
import { moneyText } from '@autoinvest/core/money/amounts'

import { Button } from '@/components/common/button'
import { Column, Row } from '@/components/common/layout'
import { ListRow } from '@/components/common/rows'
import { Section } from '@/components/common/section'
import { TextField } from '@/components/common/text-field'
import { ActionButton } from '@/components/staff/action-button'
import { FormDialog } from '@/components/staff/form-dialog'
import { May } from '@/components/staff/may'
import { useFormat } from '@/hooks/use-format'
import { useZodForm } from '@/hooks/use-zod-form'
import { offerDip, saveDipLimits } from '@/lib/api/operations'
import { dipSettingsQuery } from '@/lib/queries/operations'
import { fractionOfPercent } from '@/lib/utils/typed-percent'

const typedLimits = newDipLimits.extend({
  taxRate: z
    .string()
    .transform(fractionOfPercent)
    .pipe(newDipLimits.shape.taxRate),
})
const SUFFIXES = {
  year: undefined,
  ownLimitCzk: 'Kč',
  employerLimitCzk: 'Kč',
  taxRate: '%',
}
const FIELDS = Object.keys(SUFFIXES) as (keyof typeof SUFFIXES)[]

export function DipSettings(): ReactElement {
  const { t } = useTranslation('staffDip')
  const format = useFormat()
  const { offered, limits } = useSuspenseQuery(dipSettingsQuery).data
  const [editing, setEditing] = useState(false)
  const turn = offered ? 'stop' : 'start'
  return (
    <Section title={t('title')} hint={t(offered ? 'on' : 'off')}>
      <Column gap="none">
        {limits.map(each => (
          <ListRow
            key={each.year}
            label={t('from', { year: each.year })}
            hint={t('limits', {
              own: format.money(each.ownLimitCzk),
              employer: format.money(each.employerLimitCzk),
              rate: format.percent(each.taxRate),
            })}
          />
        ))}
      </Column>
      <May does="settings.change">
        <Row wrap>
          <ActionButton
            label={t(`${turn}.label`)}
            title={t(`${turn}.label`)}
            message={t(`${turn}.message`)}
            done={t('saved')}
            action={() => offerDip(!offered)}
          />
          <Button
            label={t('edit')}
            variant="quiet"
            compact
            onPress={() => setEditing(true)}
          />
        </Row>
      </May>
      {editing && <LimitsDialog onClose={() => setEditing(false)} />}
    </Section>
  )
}

function LimitsDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('staffDip')
  const form = useZodForm(typedLimits, {
    year: '',
    ownLimitCzk: '',
    employerLimitCzk: '',
    taxRate: '',
  })
  function save(typed: z.input<typeof typedLimits>): Promise<unknown> {
    const read = typedLimits.parse(typed)
    return saveDipLimits({
      ...read,
      ownLimitCzk: moneyText(read.ownLimitCzk),
      employerLimitCzk: moneyText(read.employerLimitCzk),
    })
  }
  return (
    <FormDialog
      title={t('edit')}
      message={t('editMessage')}
      confirmLabel={t('save')}
      done={t('saved')}
      form={form}
      action={save}
      onClose={onClose}
    >
      {submit =>
        FIELDS.map(name => (
          <TextField
            key={name}
            control={form.control}
            name={name}
            label={t(`field.${name}`)}
            kind="decimal"
            suffix={SUFFIXES[name]}
            onSubmit={submit}
          />
        ))
      }
    </FormDialog>
  )
}
