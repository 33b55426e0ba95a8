import { useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { type Control, useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import type { ZodType } from 'zod'

import { CURRENCIES } from '@autoinvest/core/portfolio/fund'

import { ChoiceChips } from '@/components/common/chips'
import { DateField } from '@/components/common/date-field'
import { Field } from '@/components/common/field'
import { Input } from '@/components/common/text-field'
import { FormDialog } from '@/components/staff/form-dialog'
import { useZodForm } from '@/hooks/use-zod-form'
import { fundsQuery } from '@/lib/queries/staff-market'

const KEYPADS = {
  close: 'decimal',
  rate: 'decimal',
  ratio: 'decimal',
  oldUnits: 'number',
  newUnits: 'number',
  reason: undefined,
} as const

type Name = keyof typeof KEYPADS | 'isin' | 'into' | 'currency' | 'date'
type Typed = Partial<Record<Name, string>>
export type DialogKind = 'close' | 'rate' | 'split' | 'merger' | 'closure'

const FIELDS: Record<DialogKind, Name[]> = {
  close: ['isin', 'date', 'close', 'reason'],
  rate: ['currency', 'date', 'rate', 'reason'],
  split: ['isin', 'date', 'oldUnits', 'newUnits', 'reason'],
  merger: ['isin', 'into', 'date', 'ratio', 'reason'],
  closure: ['isin', 'into', 'date', 'close', 'reason'],
}

interface FieldProps {
  kind: DialogKind
  name: Name
  control: Control<Typed, unknown, unknown>
  submit: () => unknown
}

function OneField({ kind, name, control, submit }: FieldProps): ReactElement {
  const { t } = useTranslation('staffCorrections')
  const { data: funds = [] } = useQuery(fundsQuery)
  const { field, fieldState } = useController({ control, name })
  const { value = '', onChange } = field
  const label = t(
    `fields.${kind === 'closure' && name === 'close' ? 'paid' : name}`
  )
  const error = fieldState.error?.message
  if (name === 'date')
    return <DateField {...{ label, error, value, onChange }} />
  if (name === 'isin' || name === 'into' || name === 'currency') {
    const options =
      name === 'currency'
        ? CURRENCIES.filter(code => code !== 'CZK').map(code => ({
            value: code,
            label: code,
          }))
        : funds.map(fund => ({ value: fund.isin, label: fund.ticker }))
    const fund = funds.find(({ isin }) => isin === value)
    const hint = fund && `${fund.name} · ${fund.isin} · ${fund.currency}`
    return (
      <Field {...{ label, hint }} error={error && t('fields.choose')}>
        <ChoiceChips<string> {...{ label, options, value, onChange }} />
      </Field>
    )
  }
  return (
    <Input
      {...{ label, error, value }}
      kind={KEYPADS[name]}
      onChangeText={onChange}
      onBlur={field.onBlur}
      onSubmit={submit}
    />
  )
}

interface Props<Body> {
  kind: DialogKind
  /** The request's schema, which checks what is typed. */
  schema: ZodType
  /** What was typed the last time. */
  start?: Body
  confirmLabel: string
  done: string
  action: (typed: Body) => Promise<unknown>
  onClose: () => void
}

/** Asks for the fields of one kind of correction or fund event. */
export function FiguresDialog<Body>({
  kind,
  schema,
  start,
  action,
  ...dialog
}: Props<Body>): ReactElement {
  const { t } = useTranslation('staffCorrections')
  const empty = Object.fromEntries(FIELDS[kind].map(name => [name, '']))
  const form = useZodForm(schema as ZodType<unknown, Typed>, {
    ...empty,
    ...start,
  })
  return (
    <FormDialog
      {...dialog}
      title={t(`kinds.${kind}.title`)}
      message={t(`kinds.${kind}.message`)}
      form={form}
      action={typed => action(typed as Body)}
    >
      {submit =>
        FIELDS[kind].map(name => (
          <OneField
            key={name}
            {...{ kind, name, submit }}
            control={form.control}
          />
        ))
      }
    </FormDialog>
  )
}
