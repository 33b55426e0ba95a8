import type { ReactElement } from 'react'
import {
  type Control,
  type FieldPath,
  type FieldValues,
  useController,
} from 'react-hook-form'

import type { Choice, ChoicesProps } from './choices'
import { Field, type FieldProps } from './field'

interface Props<Values extends FieldValues, Output> extends FieldProps {
  control: Control<Values, unknown, Output>
  name: FieldPath<Values>
  /** The look of its choices, such as `Toggle`. */
  as: (choices: ChoicesProps<unknown>) => ReactElement
  options: readonly Choice<unknown>[]
}

/** One choice out of several, in a react-hook-form form. */
export function ChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  as: Choices,
  options,
  ...notes
}: Props<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name })
  return (
    <Field {...notes} error={fieldState.error?.message}>
      <Choices
        label={notes.label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  )
}
