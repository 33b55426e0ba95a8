import type { PropsWithChildren, ReactElement } from 'react'
import { useTheme } from 'styled-components/native'

import { haptics } from '@/lib/device/haptics'

import type { ChoicesProps } from './choices'
import { Icon, type IconName } from './icon'
import { Row } from './layout'
import { Tappable, type TappableProps } from './tappable'
import { Text } from './text'

interface ChipProps extends Omit<TappableProps, 'children' | 'style'> {
  label: string
  selected?: boolean
  icon?: IconName
  /** Such as `chevron-down` on a chip that opens a sheet. */
  trailingIcon?: IconName
}

export function Chip({
  label,
  selected,
  icon,
  trailingIcon,
  ...rest
}: ChipProps): ReactElement {
  const { colors, radius, size, space } = useTheme()
  const ink = selected ? 'accent' : 'secondary'
  const state = rest.role === 'radio' ? 'aria-checked' : 'aria-pressed'
  return (
    <Tappable
      {...{ [state]: selected }}
      {...rest}
      style={{
        minHeight: size.touch,
        maxWidth: '100%',
        justifyContent: 'center',
      }}
    >
      <Row
        gap="xs"
        justify="center"
        style={{
          minHeight: size.chip,
          minWidth: size.touch,
          paddingHorizontal: space.md,
          borderWidth: 1,
          borderRadius: radius.control,
          borderColor: selected ? colors.accent : colors.chip,
          backgroundColor: selected ? colors.accentTint : colors.chip,
        }}
      >
        {icon && <Icon name={icon} size={15} color={ink} />}
        <Text variant="label" color={ink}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={15} color={ink} />}
      </Row>
    </Tappable>
  )
}

/** Chips that wrap. Their touch targets supply the space between lines. */
export function ChipRow({ children }: PropsWithChildren): ReactElement {
  return (
    <Row gap="sm" wrap style={{ rowGap: 0 }}>
      {children}
    </Row>
  )
}

/** One choice out of several, as chips. */
export function ChoiceChips<Value>({
  label,
  options,
  value,
  onChange,
}: ChoicesProps<Value>): ReactElement {
  return (
    <Row
      gap="sm"
      wrap
      role="radiogroup"
      aria-label={label}
      style={{ rowGap: 0, maxWidth: '100%' }}
    >
      {options.map(option => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          icon={option.icon}
          disabled={option.disabled}
          selected={option.value === value}
          onPress={() => {
            haptics.tick()
            onChange(option.value)
          }}
        />
      ))}
    </Row>
  )
}

/** Two or three views or modes that share the width. */
export function Toggle<Value>({
  label,
  options,
  value,
  onChange,
}: ChoicesProps<Value>): ReactElement {
  const { colors, radius, size, space } = useTheme()
  return (
    <Row gap="sm" wrap align="stretch" role="radiogroup" aria-label={label}>
      {options.map(option => {
        const chosen = option.value === value
        const ink = chosen ? 'text' : 'secondary'
        return (
          <Tappable
            key={String(option.value)}
            role="radio"
            aria-checked={chosen}
            disabled={option.disabled}
            onPress={() => {
              haptics.tick()
              onChange(option.value)
            }}
            style={{
              // Options share the width, and move to a new line if their words need it.
              flexGrow: 1,
              minWidth: options.length === 2 ? '48%' : '25%',
              maxWidth: '100%',
              justifyContent: 'center',
              minHeight: size.touch,
              padding: space.sm,
              borderWidth: 1.5,
              borderRadius: radius.card,
              borderColor: chosen ? colors.accent : colors.card,
              backgroundColor: chosen ? colors.accentTint : colors.card,
            }}
          >
            <Row gap="sm" justify="center">
              {option.icon && <Icon name={option.icon} size={17} color={ink} />}
              <Text variant="strong" color={ink} align="center">
                {option.label}
              </Text>
            </Row>
          </Tappable>
        )
      })}
    </Row>
  )
}
