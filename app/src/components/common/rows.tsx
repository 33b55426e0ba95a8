import type { ReactElement, ReactNode } from 'react'
import { View, type ViewStyle } from 'react-native'
import { useTheme } from 'styled-components/native'

import { size, space } from '@autoinvest/contract/tokens'

import { Icon, type IconName } from './icon'
import { Column, Row } from './layout'
import { Tappable } from './tappable'
import { Text } from './text'

const ROW: ViewStyle = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: space.md,
  minHeight: size.row + space.xs,
  paddingVertical: space.sm,
}

export interface ListRowProps {
  label: string
  hint?: string
  icon?: IconName
  /** Drawn in place of `icon`, such as an `IconBadge`. */
  leading?: ReactNode
  /** The current value, in grey. */
  value?: string
  /** Drawn at the right, in place of the chevron. */
  trailing?: ReactNode
  onPress?: () => void
  danger?: boolean
  disabled?: boolean
  testID?: string
}

/** A row of a list or of the settings. With `onPress` it gets a chevron. */
export function ListRow({
  label,
  hint,
  icon,
  leading,
  value,
  trailing,
  onPress,
  danger,
  disabled,
  testID,
}: ListRowProps): ReactElement {
  const { radius } = useTheme()
  const content = (
    <>
      {leading ??
        (icon && <Icon name={icon} color={danger ? 'loss' : 'secondary'} />)}
      <Column gap="none" grow>
        <Text variant="strong" color={danger ? 'loss' : 'text'}>
          {label}
        </Text>
        {hint && (
          <Text variant="small" color="secondary">
            {hint}
          </Text>
        )}
      </Column>
      {value && (
        <Text color="secondary" align="right" style={{ maxWidth: '50%' }}>
          {value}
        </Text>
      )}
      {trailing ??
        (onPress && !danger && (
          <Icon name="chevron-right" size={18} color="idle" />
        ))}
    </>
  )
  return onPress ? (
    <Tappable
      feedback="highlight"
      onPress={onPress}
      disabled={disabled}
      testID={testID}
      style={[
        ROW,
        {
          marginHorizontal: -space.sm,
          paddingHorizontal: space.sm,
          borderRadius: radius.button,
        },
      ]}
    >
      {content}
    </Tappable>
  ) : (
    <View testID={testID} style={ROW}>
      {content}
    </View>
  )
}

interface DetailRowProps {
  label: string
  /** Text, or an element such as `Amount`. */
  value: ReactNode
  /** Marks a total. */
  strong?: boolean
}

/** A name at the left and its value at the right, or below if it is long. */
export function DetailRow({
  label,
  value,
  strong,
}: DetailRowProps): ReactElement {
  return (
    <Row
      justify="flex-end"
      align="flex-start"
      gap="lg"
      wrap
      style={{ paddingVertical: 6, rowGap: 0 }}
    >
      <Text
        color={strong ? 'text' : 'secondary'}
        bold={strong}
        style={{ flexGrow: 1, flexBasis: '30%' }}
      >
        {label}
      </Text>
      {typeof value === 'string' || typeof value === 'number' ? (
        <Text variant="strong" align="right" selectable>
          {value}
        </Text>
      ) : (
        value
      )}
    </Row>
  )
}
