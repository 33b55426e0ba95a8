import { zodResolver } from '@hookform/resolvers/zod'
import {
  type DefaultValues,
  type FieldValues,
  useForm,
  type UseFormProps,
  type UseFormReturn,
} from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import type { ZodType } from 'zod'

/** A form that checks its fields with a schema of the contract. */
export function useZodForm<Input extends FieldValues, Output>(
  schema: ZodType<Output, Input>,
  defaultValues: DefaultValues<Input>,
  options: Omit<UseFormProps<Input, unknown, Output>, 'resolver'> = {}
): UseFormReturn<Input, unknown, Output> {
  const { t } = useTranslation()
  return useForm<Input, unknown, Output>({
    mode: 'onTouched',
    defaultValues,
    // Messages declared with `says` come first; the fields translate them.
    resolver: zodResolver(schema, {
      error: issue => t(issue.input ? 'form.invalid' : 'form.required'),
    }),
    ...options,
  })
}
