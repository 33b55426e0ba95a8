import { type ReactElement, type ReactNode, useId } from 'react'
import { useTranslation } from 'react-i18next'
import {
  Platform,
  StyleSheet,
  TextInput,
  useWindowDimensions,
  View,
} from 'react-native'
import { useTheme } from 'styled-components/native'

import { typeScale } from '@autoinvest/contract/tokens'

import { useFormat } from '@/hooks/use-format'
import { useWide } from '@/hooks/use-wide'
import { haptics } from '@/lib/device/haptics'
import { type AmountKey, groupAsTyped, pressKey } from '@/lib/utils/keypad'

import { FieldNote, type FieldProps } from './field'
import { Icon } from './icon'
import { Column, Row } from './layout'
import { Tappable } from './tappable'
import { Text } from './text'

const KEYS: AmountKey[] = [
  ...(['1', '2', '3', '4', '5', '6', '7', '8', '9'] as const),
  ...(['point', '0', 'delete'] as const),
]
/** Longer amounts get smaller type, so that they fit a small phone. */
const LONG = 7

interface Props extends FieldProps {
  /** The text as typed. Read it with `readTypedMoney`. */
  value: string
  onChange: (text: string) => void
  /** Offers a decimal point, for haléře. */
  decimals?: boolean
  onSubmit?: () => unknown
  /** Drawn between the amount and the keypad, such as chips of usual sums. */
  children?: ReactNode
}

/** A huge amount over a keypad. It is a real input, so typing and pasting work. */
export function AmountEntry({
  label,
  hint,
  error,
  value,
  onChange,
  decimals,
  onSubmit,
  children,
}: Props): ReactElement {
  const { t } = useTranslation()
  const { colors, radius, size } = useTheme()
  const { language } = useFormat()
  const noteId = useId()
  const keypad = !useWide()
  // Tall phones get larger keys, which also brings them nearer the thumb.
  const keyHeight = Math.min(
    Math.max(useWindowDimensions().height / 13, size.touch),
    68
  )
  const point = language === 'cs' ? ',' : '.'
  const variant = value.length > LONG ? 'balance' : 'amount'
  const names: Partial<Record<AmountKey, string>> = {
    point: t('form.decimalPoint'),
    delete: t('form.deleteDigit'),
  }

  return (
    <Column>
      <Column gap="xs" align="center">
        <Text variant="label" color="secondary" align="center">
          {label}
        </Text>
        <Row gap="xs" style={{ minHeight: 64, maxWidth: '100%' }}>
          <View style={{ flexShrink: 1 }}>
            {/* This unseen copy gives the input the width of its text. */}
            <Text
              aria-hidden
              variant={variant}
              numberOfLines={1}
              style={{ opacity: 0, paddingHorizontal: 6 }}
            >
              {value || '0'}
            </Text>
            <TextInput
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
              inputMode={keypad ? 'none' : 'decimal'}
              style={[
                StyleSheet.absoluteFill,
                typeScale[variant],
                {
                  width: '100%',
                  padding: 0,
                  textAlign: 'center',
                  outlineWidth: 0,
                  color: colors.text,
                },
              ]}
            />
          </View>
          <Text variant="title" color="secondary" style={{ flexShrink: 0 }}>
            Kč
          </Text>
        </Row>
        <View style={{ minHeight: typeScale.small.lineHeight }}>
          <FieldNote id={noteId} hint={hint} error={error} align="center" />
        </View>
      </Column>
      {children}
      {keypad && (
        <Row gap="none" wrap>
          {KEYS.map(key =>
            key === 'point' && !decimals ? (
              <View key={key} style={{ width: '33.3%' }} />
            ) : (
              <Tappable
                key={key}
                aria-label={names[key]}
                feedback="highlight"
                tabIndex={-1}
                onPress={() => {
                  haptics.tick()
                  onChange(pressKey(value, key, point))
                }}
                style={{
                  width: '33.3%',
                  minHeight: keyHeight,
                  alignItems: 'center',
                  justifyContent: 'center',
                  borderRadius: radius.card,
                }}
              >
                {key === 'delete' ? (
                  <Icon name="backspace" size={24} />
                ) : (
                  <Text variant="title" bold>
                    {key === 'point' ? point : key}
                  </Text>
                )}
              </Tappable>
            )
          )}
        </Row>
      )}
    </Column>
  )
}
