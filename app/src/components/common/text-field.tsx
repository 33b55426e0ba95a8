import { type ReactElement, type Ref, useId, useState } from 'react'
import {
  type Control,
  type FieldPath,
  type FieldValues,
  useController,
} from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { type TextInputInstance, View } from 'react-native'
import { TextInput, type TextInputProps } from 'react-native-paper'
import styled, { useTheme } from 'styled-components/native'

import { IconButton } from './button'
import { Field, type FieldProps } from './field'
import { Icon, type IconName } from './icon'
import { Text } from './text'

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const

/** The keypad and the autofill hint of each kind of field. */
const KINDS = {
  text: {},
  name: { autoComplete: 'name', autoCapitalize: 'words', autoCorrect: false },
  email: { ...VERBATIM, autoComplete: 'email', inputMode: 'email' },
  phone: { autoComplete: 'tel', inputMode: 'tel' },
  password: { ...VERBATIM, autoComplete: 'current-password' },
  newPassword: { ...VERBATIM, autoComplete: 'new-password' },
  code: { autoComplete: 'one-time-code', inputMode: 'numeric' },
  number: { autoComplete: 'off', inputMode: 'numeric' },
  decimal: { autoComplete: 'off', inputMode: 'decimal' },
  search: { ...VERBATIM, inputMode: 'search' },
} satisfies Record<string, Partial<TextInputProps>>

export interface InputProps
  extends
    FieldProps,
    Omit<TextInputProps, 'label' | 'error' | 'ref' | 'theme'> {
  kind?: keyof typeof KINDS
  /** A unit after the text, such as `Kč`. */
  suffix?: string
  icon?: IconName
  /** Keeps the label for screen readers only, as a search box does. */
  hideLabel?: boolean
  /** Enter, or the keyboard's action key. */
  onSubmit?: () => unknown
  ref?: Ref<TextInputInstance>
}

/** A text field outside a form. */
export function Input({
  label,
  hint,
  error,
  kind = 'text',
  suffix,
  icon,
  hideLabel,
  onSubmit,
  ref,
  ...rest
}: InputProps): ReactElement {
  const { t } = useTranslation()
  const { colors, radius, size } = useTheme()
  const noteId = useId()
  const [revealed, setRevealed] = useState(false)
  const secret = kind === 'password' || kind === 'newPassword'

  const box = (
    <View>
      <TextInput
        ref={ref as TextInputProps['ref']}
        mode="outlined"
        aria-label={label}
        aria-invalid={!!error}
        aria-describedby={error || hint ? noteId : undefined}
        error={!!error}
        secureTextEntry={secret && !revealed}
        placeholderTextColor={colors.hint}
        submitBehavior={rest.multiline ? 'newline' : 'submit'}
        onSubmitEditing={() => void onSubmit?.()}
        outlineStyle={{ borderRadius: radius.control }}
        style={{ minHeight: size.field, backgroundColor: colors.card }}
        contentStyle={[
          { outlineWidth: 0 },
          (secret || !!suffix) && { paddingRight: 56 },
          icon && { paddingLeft: 44 },
        ]}
        dense
        {...KINDS[kind]}
        {...rest}
      />
      {icon && (
        <Adornment style={{ left: 14, pointerEvents: 'none' }}>
          <Icon name={icon} size={20} color="secondary" />
        </Adornment>
      )}
      {suffix && (
        <Adornment style={{ right: 16, pointerEvents: 'none' }}>
          <Text color="secondary">{suffix}</Text>
        </Adornment>
      )}
      {secret && (
        <Adornment style={{ right: 4 }}>
          <IconButton
            icon={revealed ? 'eye-off' : 'eye'}
            color="secondary"
            label={t(revealed ? 'form.hidePassword' : 'form.showPassword')}
            onPress={() => setRevealed(!revealed)}
          />
        </Adornment>
      )}
    </View>
  )

  return hideLabel ? (
    box
  ) : (
    <Field label={label} hint={hint} error={error} noteId={noteId}>
      {box}
    </Field>
  )
}

interface Props<Values extends FieldValues, Output> extends InputProps {
  control: Control<Values, unknown, Output>
  name: FieldPath<Values>
}

/** A text field of a react-hook-form form. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  error,
  ...rest
}: Props<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name })
  return (
    <Input
      ref={field.ref}
      value={String(field.value ?? '')}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={error ?? fieldState.error?.message}
      {...rest}
    />
  )
}

const Adornment = styled.View`
  position: absolute;
  top: 0;
  bottom: 0;
  justify-content: center;
`
