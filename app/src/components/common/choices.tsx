import type { ReactElement, ReactNode } from 'react'
import { View, type ViewStyle } from 'react-native'
import { useTheme } from 'styled-components/native'

import { haptics } from '@/lib/device/haptics'

import { Icon, IconBadge, type IconName } from './icon'
import { Column, Row } from './layout'
import { Tappable } from './tappable'
import { Text } from './text'

export interface Choice<Value> {
  value: Value
  label: string
  hint?: string
  icon?: IconName
  disabled?: boolean
}

export interface ChoicesProps<Value> {
  /** Names the group for screen readers. */
  label: string
  options: readonly Choice<Value>[]
  value: Value | null | undefined
  onChange: (value: Value) => void
}

interface OptionProps {
  option: Choice<unknown>
  chosen: boolean
  onPress: () => void
  style: ViewStyle
  children: ReactNode
}

/** The outlined box of one answer. */
function Option({
  option,
  chosen,
  onPress,
  style,
  children,
}: OptionProps): ReactElement {
  const { colors, radius } = useTheme()
  return (
    <Tappable
      role="radio"
      aria-checked={chosen}
      disabled={option.disabled}
      onPress={() => {
        haptics.tick()
        onPress()
      }}
      style={[
        {
          borderWidth: 1.5,
          borderRadius: radius.card,
          borderColor: chosen ? colors.accent : colors.divider,
          backgroundColor: chosen ? colors.accentTint : colors.card,
        },
        style,
      ]}
    >
      {children}
    </Tappable>
  )
}

function Wording({ option }: { option: Choice<unknown> }): ReactElement {
  return (
    <>
      <Text variant="strong">{option.label}</Text>
      {option.hint && (
        <Text variant="small" color="secondary">
          {option.hint}
        </Text>
      )}
    </>
  )
}

function Tick({ chosen }: { chosen: boolean }): ReactElement {
  const { colors } = useTheme()
  return (
    <View
      style={{
        width: 22,
        height: 22,
        borderRadius: 11,
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: chosen ? 0 : 1.5,
        borderColor: colors.outline,
        backgroundColor: chosen ? colors.button : undefined,
      }}
    >
      {chosen && <Icon name="check" size={14} color="onButton" bold />}
    </View>
  )
}

/** One answer out of several, as rows with a tick. */
export function ChoiceRows<Value>({
  label,
  options,
  value,
  onChange,
}: ChoicesProps<Value>): ReactElement {
  const { size, space } = useTheme()
  return (
    <Column gap="sm" role="radiogroup" aria-label={label}>
      {options.map(option => (
        <Option
          key={String(option.value)}
          option={option}
          chosen={option.value === value}
          onPress={() => onChange(option.value)}
          style={{
            flexDirection: 'row',
            alignItems: 'center',
            gap: space.md,
            minHeight: size.choice,
            paddingHorizontal: space.lg,
            paddingVertical: space.md,
          }}
        >
          {option.icon && <Icon name={option.icon} color="accent" />}
          <Column gap="none" grow>
            <Wording option={option} />
          </Column>
          <Tick chosen={option.value === value} />
        </Option>
      ))}
    </Column>
  )
}

/** One answer out of a few, as large tiles, two to a row. */
export function ChoiceTiles<Value>({
  label,
  options,
  value,
  onChange,
}: ChoicesProps<Value>): ReactElement {
  const { space } = useTheme()
  return (
    <Row wrap align="stretch" role="radiogroup" aria-label={label}>
      {options.map(option => (
        <Option
          key={String(option.value)}
          option={option}
          chosen={option.value === value}
          onPress={() => onChange(option.value)}
          style={{
            flexGrow: 1,
            flexBasis: '40%',
            gap: space.md,
            padding: space.lg,
          }}
        >
          <Row justify="space-between" align="flex-start">
            {option.icon && <IconBadge name={option.icon} />}
            <Tick chosen={option.value === value} />
          </Row>
          <Column gap="xs">
            <Wording option={option} />
          </Column>
        </Option>
      ))}
    </Row>
  )
}
