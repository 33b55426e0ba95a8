import {
  type ReactElement,
  type SyntheticEvent,
  useEffect,
  useRef,
} from 'react'
import { useTheme } from 'styled-components/native'

import type { DateFieldProps } from './date-field'
import { Field } from './field'

/** A browser reports a half-typed date as empty, which would pass for no date. */
const HALF_TYPED = 'half-typed'

export function DateField({
  value,
  onChange,
  min,
  max,
  ...field
}: DateFieldProps): ReactElement {
  const { colors, radius, size, space } = useTheme()
  const input = useRef<HTMLInputElement>(null)
  useEffect(() => {
    // React sees no change here, so it would leave the typed digits standing.
    if (value === '' && input.current) input.current.value = ''
  }, [value])

  function read({ currentTarget }: SyntheticEvent<HTMLInputElement>): void {
    const typed = currentTarget.validity.badInput
      ? HALF_TYPED
      : currentTarget.value
    if (typed !== value) onChange(typed)
  }

  return (
    <Field {...field}>
      <input
        ref={input}
        type="date"
        aria-label={field.label}
        aria-invalid={!!field.error}
        value={value === HALF_TYPED ? '' : value}
        min={min}
        max={max ?? '9999-12-31'}
        onChange={read}
        onKeyUp={read}
        onBlur={read}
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
