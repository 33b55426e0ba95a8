import type { ReactElement } from 'react'
import { useTheme } from 'styled-components/native'

import type { DateFieldProps } from './date-field'
import { Field } from './field'

export function DateField({
  value,
  onChange,
  min,
  max,
  ...field
}: DateFieldProps): ReactElement {
  const { colors, radius, size, space } = useTheme()
  return (
    <Field {...field}>
      <input
        type="date"
        aria-label={field.label}
        aria-invalid={!!field.error}
        value={value}
        min={min}
        max={max ?? '9999-12-31'}
        onChange={event => onChange(event.target.value)}
        style={{
          boxSizing: 'border-box',
          width: '100%',
          minHeight: size.field,
          padding: `0 ${space.lg}px`,
          border: `1px solid ${field.error ? colors.loss : colors.outline}`,
          borderRadius: radius.control,
          background: colors.card,
          color: value ? colors.text : colors.hint,
          font: '16px -apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
        }}
      />
    </Field>
  )
}
