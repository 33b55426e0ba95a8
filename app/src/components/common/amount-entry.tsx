import { type ReactElement, type ReactNode, useId } from 'react'
import { Platform, TextInput } from 'react-native'
import styled, { useTheme } from 'styled-components/native'

import { typeScale } from '@autoinvest/contract/tokens'

import { useWide } from '@/hooks/use-wide'
import { groupAsTyped } from '@/lib/utils/keypad'

import { FieldNote, type FieldProps } from './field'
import { Keypad, type KeypadProps } from './keypad'
import { Column, Row } from './layout'
import { Text } from './text'

/** Longer amounts get smaller type, so that they fit a small phone. */
const LONG = 7

interface Props extends FieldProps, KeypadProps {
  onSubmit?: () => unknown
  /** Drawn between the amount and the keypad, such as chips of usual sums. */
  children?: ReactNode
}

/** A huge amount over a keypad. It is a real input, so typing and pasting work. */
export function AmountEntry({
  label,
  hint,
  error,
  onSubmit,
  children,
  ...keys
}: Props): ReactElement {
  const { colors } = useTheme()
  const noteId = useId()
  const hasKeypad = !useWide()
  const { value, onChange } = keys
  const variant = value.length > LONG ? 'balance' : 'amount'

  return (
    <Column>
      <Column gap="xs" align="center">
        <Text variant="label" color="secondary" align="center">
          {label}
        </Text>
        <Figure gap="xs">
          <Digits>
            {/* This unseen copy gives the input the width of its text. */}
            <Ruler aria-hidden variant={variant} numberOfLines={1}>
              {value || '0'}
            </Ruler>
            <Typed
              aria-label={label}
              aria-invalid={!!error}
              aria-describedby={error || hint ? noteId : undefined}
              value={value}
              onChangeText={text => onChange(groupAsTyped(value, text))}
              onSubmitEditing={() => void onSubmit?.()}
              placeholder="0"
              placeholderTextColor={colors.hint}
              maxLength={16}
              maxFontSizeMultiplier={1.3}
              autoComplete="off"
              autoFocus={Platform.OS === 'web'}
              inputMode={hasKeypad ? 'none' : 'decimal'}
              // The caret shows the focus, and only an inline style beats the page's ring.
              style={[typeScale[variant], { outlineWidth: 0 }]}
            />
          </Digits>
          <Currency variant="title" color="secondary">
            Kč
          </Currency>
        </Figure>
        <NoteLine>
          <FieldNote id={noteId} hint={hint} error={error} align="center" />
        </NoteLine>
      </Column>
      {children}
      {hasKeypad && <Keypad {...keys} />}
    </Column>
  )
}

const Figure = styled(Row)`
  min-height: 64px;
  max-width: 100%;
`

const Digits = styled.View`
  flex-shrink: 1;
`

const Ruler = styled(Text)`
  opacity: 0;
  padding: 0 6px;
`

const Typed = styled(TextInput)`
  position: absolute;
  top: 0;
  bottom: 0;
  width: 100%;
  padding: 0;
  text-align: center;
  color: ${({ theme }) => theme.colors.text};
`

const Currency = styled(Text)`
  flex-shrink: 0;
`

const NoteLine = styled.View`
  min-height: ${typeScale.small.lineHeight}px;
`
