import type { ReactElement } from 'react'
import styled from 'styled-components/native'

import { radius, size, space } from '@autoinvest/contract/tokens'

import { paint } from '@/lib/theme'

import { Icon, IconBadge, type IconName } from './icon'
import { Column, Row } from './layout'
import { radioProps, Tappable } from './tappable'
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

/** Only a picture: Paper's radio button would be a second control inside the answer. */
function Tick({ chosen }: { chosen: boolean }): ReactElement {
  return chosen ? (
    <FullRing>
      <Icon name="check" size={14} color="onButton" bold />
    </FullRing>
  ) : (
    <Ring />
  )
}

/** One answer out of several, as rows with a tick. */
export function ChoiceRows<Value>(choices: ChoicesProps<Value>): ReactElement {
  return (
    <Column gap="sm" role="radiogroup" aria-label={choices.label}>
      {choices.options.map(option => (
        <OptionRow key={String(option.value)} {...radioProps(option, choices)}>
          {option.icon && <Icon name={option.icon} color="accent" />}
          <Column gap="none" grow>
            <Wording option={option} />
          </Column>
          <Tick chosen={option.value === choices.value} />
        </OptionRow>
      ))}
    </Column>
  )
}

/** One answer out of a few, as large tiles, two to a row. */
export function ChoiceTiles<Value>(choices: ChoicesProps<Value>): ReactElement {
  return (
    <Row wrap align="stretch" role="radiogroup" aria-label={choices.label}>
      {choices.options.map(option => (
        <OptionTile key={String(option.value)} {...radioProps(option, choices)}>
          <Row justify="space-between" align="flex-start">
            {option.icon && <IconBadge name={option.icon} />}
            <Tick chosen={option.value === choices.value} />
          </Row>
          <Column gap="xs">
            <Wording option={option} />
          </Column>
        </OptionTile>
      ))}
    </Row>
  )
}

/** The outlined box of one answer. */
export const Option = styled(Tappable).attrs({ feedback: 'highlight' })`
  border-width: 1.5px;
  border-radius: ${radius.card}px;
  border-color: ${({ theme, 'aria-checked': chosen }) =>
    theme.colors[chosen ? 'accent' : 'divider']};
  background-color: ${({ theme, 'aria-checked': chosen }) =>
    theme.colors[chosen ? 'accentTint' : 'card']};
`

const OptionRow = styled(Option)`
  flex-direction: row;
  align-items: center;
  gap: ${space.md}px;
  min-height: ${size.choice}px;
  padding: ${space.md}px ${space.lg}px;
`

const OptionTile = styled(Option)`
  flex-grow: 1;
  flex-basis: 40%;
  gap: ${space.md}px;
  padding: ${space.lg}px;
`

const Ring = styled.View`
  align-items: center;
  justify-content: center;
  width: 22px;
  height: 22px;
  border-width: 1.5px;
  border-radius: 11px;
  border-color: ${paint('outline')};
`

const FullRing = styled(Ring)`
  border-width: 0;
  background-color: ${paint('button')};
`
