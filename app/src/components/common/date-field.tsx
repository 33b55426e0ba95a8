import DateTimePicker from '@react-native-community/datetimepicker'
import { format as formatDate } from 'date-fns/format'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform } from 'react-native'
import { useTheme } from 'styled-components/native'

import type { Day } from '@autoinvest/core/calendar/days'

import { useFormat } from '@/hooks/use-format'
import { noonOf } from '@/lib/utils/format'

import { IconButton } from './button'
import { Field, type FieldProps } from './field'
import { Icon } from './icon'
import { Row } from './layout'
import { Tappable } from './tappable'
import { Text } from './text'

export interface DateFieldProps extends FieldProps {
  /** A day, or an empty string for none. Half-typed on the web, it is neither. */
  value: Day
  onChange: (day: Day) => void
  min?: Day
  max?: Day
}

export function DateField({
  value,
  onChange,
  min,
  max,
  ...field
}: DateFieldProps): ReactElement {
  const { t } = useTranslation()
  const { colors, radius, scheme, size, space } = useTheme()
  const format = useFormat()
  const [open, setOpen] = useState(false)
  const shown = value ? format.longDay(value) : t('form.pickDate')
  const start = value || min || max

  return (
    <Field {...field}>
      <Row
        gap="none"
        style={{
          borderWidth: 1,
          borderColor: field.error ? colors.loss : colors.outline,
          borderRadius: radius.control,
          backgroundColor: colors.card,
        }}
      >
        <Tappable
          aria-label={`${field.label}: ${shown}`}
          onPress={() => setOpen(!open)}
          style={{ flex: 1 }}
        >
          <Row style={{ minHeight: size.field, paddingHorizontal: space.lg }}>
            <Icon name="calendar" size={20} color="secondary" />
            <Text color={value ? 'text' : 'hint'}>{shown}</Text>
          </Row>
        </Tappable>
        {value !== '' && (
          <IconButton
            icon="close"
            color="secondary"
            label={t('form.clearDate')}
            onPress={() => onChange('')}
          />
        )}
      </Row>
      {open && (
        <DateTimePicker
          value={start ? noonOf(start) : new Date()}
          minimumDate={min ? noonOf(min) : undefined}
          maximumDate={max ? noonOf(max) : undefined}
          display={Platform.OS === 'ios' ? 'inline' : 'default'}
          locale={format.language}
          themeVariant={scheme}
          onDismiss={() => setOpen(false)}
          onValueChange={(_event, date) => {
            // Android shows a dialog; the calendar of iOS stays in the form.
            setOpen(Platform.OS === 'ios')
            onChange(formatDate(date, 'yyyy-MM-dd'))
          }}
        />
      )}
    </Field>
  )
}
