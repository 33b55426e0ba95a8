import { useMutation } from '@tanstack/react-query'
import { type ReactElement, useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import * as z from 'zod'

import { Button } from '@/components/common/button'
import { Row } from '@/components/common/layout'
import { TextField } from '@/components/common/text-field'
import { useReportDraft } from '@/components/staff/draft'
import { May } from '@/components/staff/may'
import { useFormat } from '@/hooks/use-format'
import { useZodForm } from '@/hooks/use-zod-form'
import { refreshAll } from '@/lib/queries/client'
import { toast } from '@/lib/toast'
import { fractionOfPercent, percentToType } from '@/lib/utils/typed-percent'

import { FieldSlot } from './field-slot'

type Texts = Record<string, string>

const mapValues = (texts: Texts, change: (text: string) => string): Texts =>
  Object.fromEntries(
    Object.entries(texts).map(([name, text]) => [name, change(text)])
  )

interface Props<Fractions extends Texts> {
  schema: z.ZodType<Fractions, Texts>
  saved: Fractions
  labelOf: (name: keyof Fractions & string) => string
  saveLabel: string
  save: (fractions: Fractions) => Promise<unknown>
}

/** Edits fractions as the percentages that people type. */
export function PercentForm<Fractions extends Texts>({
  schema,
  saved,
  labelOf,
  saveLabel,
  save,
}: Props<Fractions>): ReactElement {
  const { t } = useTranslation('staff')
  const { language } = useFormat()
  const typed = useMemo(
    () =>
      z
        .transform((texts: Texts) => mapValues(texts, fractionOfPercent))
        .pipe(schema),
    [schema]
  )
  const values = mapValues(saved, text => percentToType(text, language))
  const { control, handleSubmit, formState, reset } = useZodForm<
    Texts,
    Fractions
  >(typed, values, { values })
  useReportDraft(formState.isDirty)
  const { mutate, isPending } = useMutation({
    mutationFn: save,
    onSuccess: (_, fractions) => {
      reset(mapValues(fractions, text => percentToType(text, language)))
      toast.success(t('settings.saved'))
      return refreshAll()
    },
  })
  const submit = handleSubmit(fractions => mutate(fractions))

  return (
    <>
      <Row wrap gap="lg" align="flex-start">
        {Object.keys(saved).map(name => (
          <FieldSlot key={name}>
            <TextField
              control={control}
              name={name}
              label={labelOf(name)}
              kind="decimal"
              suffix="%"
              onSubmit={submit}
            />
          </FieldSlot>
        ))}
      </Row>
      <May does="settings.change">
        <Button
          label={saveLabel}
          compact
          needsNetwork
          busy={isPending}
          onPress={submit}
        />
      </May>
    </>
  )
}
