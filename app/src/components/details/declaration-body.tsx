import { useSuspenseQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { type Control, useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import {
  CZECHIA,
  type DeclarationForm,
  declarationForm,
  MONEY_SOURCES,
} from '@autoinvest/contract/declarations'

import { FormPage } from '@/components/account/form-page'
import { Toggle } from '@/components/common/chips'
import { ChoiceField } from '@/components/common/choice-field'
import { ChoiceRows } from '@/components/common/choices'
import { Field } from '@/components/common/field'
import { TextField } from '@/components/common/text-field'
import { useGo } from '@/hooks/use-go'
import { useSubmit } from '@/hooks/use-submit'
import { useZodForm } from '@/hooks/use-zod-form'
import { saveDeclaration } from '@/lib/api/own-account'
import { refreshAll } from '@/lib/queries/client'
import { declarationQuery } from '@/lib/queries/own-account'
import { toast } from '@/lib/toast'

interface CountryProps {
  control: Control<DeclarationForm>
  name: 'citizenship' | 'taxResidence'
}

function Country({ control, name }: CountryProps): ReactElement {
  const { t } = useTranslation('account')
  const { field, fieldState } = useController({ control, name })
  const isCzech = field.value === undefined ? null : field.value === CZECHIA
  const label = t(`declaration.${name}.label`)
  return (
    <>
      <Field
        label={label}
        hint={t(`declaration.${name}.hint`)}
        error={isCzech === null ? fieldState.error?.message : undefined}
      >
        <Toggle
          label={label}
          value={isCzech}
          options={[
            { value: true, label: t(`declaration.${name}.czech`) },
            { value: false, label: t(`declaration.${name}.other`) },
          ]}
          onChange={czech =>
            czech !== isCzech && field.onChange(czech ? CZECHIA : '')
          }
        />
      </Field>
      {isCzech === false && (
        <TextField
          control={control}
          name={name}
          maxLength={100}
          label={t(`declaration.${name}.which`)}
        />
      )}
    </>
  )
}

export function DeclarationBody(): ReactElement {
  const { t } = useTranslation('account')
  const go = useGo()
  const { declaration } = useSuspenseQuery(declarationQuery).data
  const form = useZodForm(declarationForm, declaration ?? {}, {
    mode: 'onSubmit',
  })
  const { control } = form
  const submission = useSubmit(form, async answers => {
    await saveDeclaration(answers)
    await refreshAll()
    go.back()
    toast.success(t('declaration.done'))
  })
  return (
    <FormPage
      title={t('declaration.title')}
      lead={t('declaration.lead')}
      submitLabel={t('details.save')}
      submission={submission}
    >
      <Country control={control} name="citizenship" />
      <Country control={control} name="taxResidence" />
      <ChoiceField
        control={control}
        name="publicFunction"
        as={Toggle}
        label={t('declaration.publicFunction.label')}
        hint={t('declaration.publicFunction.hint')}
        options={[
          { value: false, label: t('declaration.publicFunction.no') },
          { value: true, label: t('declaration.publicFunction.yes') },
        ]}
      />
      <ChoiceField
        control={control}
        name="moneySource"
        as={ChoiceRows}
        label={t('declaration.moneySource.label')}
        options={MONEY_SOURCES.map(value => ({
          value,
          label: t(`declaration.moneySource.${value}`),
        }))}
      />
    </FormPage>
  )
}
