import type { ReactElement, ReactNode } from 'react'
import styled, { css } from 'styled-components/native'

import { radius, size, space } from '@autoinvest/contract/tokens'

import { Icon, type IconName } from './icon'
import { Column } from './layout'
import { Tappable } from './tappable'
import { Text } from './text'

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
        <Value color="secondary" align="right">
          {value}
        </Value>
      )}
      {trailing ??
        (onPress && !danger && (
          <Icon name="chevron-right" size={18} color="idle" />
        ))}
    </>
  )
  return onPress ? (
    <PressedLine
      feedback="highlight"
      onPress={onPress}
      disabled={disabled}
      testID={testID}
    >
      {content}
    </PressedLine>
  ) : (
    <Line testID={testID}>{content}</Line>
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
    <Detail>
      <Name color={strong ? 'text' : 'secondary'} bold={strong}>
        {label}
      </Name>
      {typeof value === 'string' || typeof value === 'number' ? (
        <Text variant="strong" align="right" selectable>
          {value}
        </Text>
      ) : (
        value
      )}
    </Detail>
  )
}

const line = css`
  flex-direction: row;
  align-items: center;
  gap: ${space.md}px;
  min-height: ${size.row + space.xs}px;
  padding-vertical: ${space.sm}px;
`

const Line = styled.View`
  ${line}
`

/** Its highlight reaches a little past the words. */
const PressedLine = styled(Tappable)`
  ${line}
  margin-horizontal: ${-space.sm}px;
  padding-horizontal: ${space.sm}px;
  border-radius: ${radius.button}px;
`

const Value = styled(Text)`
  max-width: 50%;
`

const Detail = styled.View`
  flex-flow: row wrap;
  align-items: flex-start;
  justify-content: flex-end;
  column-gap: ${space.lg}px;
  padding: 6px 0;
`

const Name = styled(Text)`
  flex-grow: 1;
  flex-basis: 30%;
`
