import type { PropsWithChildren, ReactElement } from 'react'
import styled from 'styled-components/native'

import { radius, size, space } from '@autoinvest/contract/tokens'

import { type ChoicesProps, Option } from './choices'
import { Icon, type IconName } from './icon'
import { Row } from './layout'
import { radioProps, Tappable, type TappableProps } from './tappable'
import { Text } from './text'

interface ChipProps extends Omit<TappableProps, 'children' | 'style'> {
  label: string
  selected?: boolean
  icon?: IconName
  /** Such as `chevron-down` on a chip that opens a sheet. */
  trailingIcon?: IconName
}

/** Not Paper's chip, which tells a browser nothing of being chosen. */
export function Chip({
  label,
  selected,
  icon,
  trailingIcon,
  ...rest
}: ChipProps): ReactElement {
  const ink = selected ? 'accent' : 'secondary'
  const state = rest.role === 'radio' ? 'aria-checked' : 'aria-pressed'
  return (
    <TouchTarget {...{ [state]: selected }} {...rest}>
      <Face $selected={selected}>
        {icon && <Icon name={icon} size={15} color={ink} />}
        <Text variant="label" color={ink}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={15} color={ink} />}
      </Face>
    </TouchTarget>
  )
}

/** Chips that wrap. Their touch targets supply the space between lines. */
export function ChipRow({ children }: PropsWithChildren): ReactElement {
  return <Wrapping>{children}</Wrapping>
}

/** One choice out of several, as chips. */
export function ChoiceChips<Value>(choices: ChoicesProps<Value>): ReactElement {
  return (
    <Wrapping role="radiogroup" aria-label={choices.label}>
      {choices.options.map(option => (
        <Chip
          key={String(option.value)}
          label={option.label}
          icon={option.icon}
          selected={option.value === choices.value}
          {...radioProps(option, choices)}
        />
      ))}
    </Wrapping>
  )
}

/** Two or three views or modes that share the width. */
export function Toggle<Value>(choices: ChoicesProps<Value>): ReactElement {
  const { label, options, value } = choices
  return (
    <Row gap="sm" wrap align="stretch" role="radiogroup" aria-label={label}>
      {options.map(option => {
        const ink = option.value === value ? 'text' : 'secondary'
        return (
          <Segment
            key={String(option.value)}
            $ofTwo={options.length === 2}
            {...radioProps(option, choices)}
          >
            {option.icon && <Icon name={option.icon} size={17} color={ink} />}
            <Text variant="strong" color={ink} align="center">
              {option.label}
            </Text>
          </Segment>
        )
      })}
    </Row>
  )
}

const TouchTarget = styled(Tappable)`
  justify-content: center;
  min-height: ${size.touch}px;
  max-width: 100%;
`

const Face = styled.View<{ $selected?: boolean }>`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: ${space.xs}px;
  min-height: ${size.chip}px;
  min-width: ${size.touch}px;
  padding: 0 ${space.md}px;
  border-width: 1px;
  border-radius: ${radius.control}px;
  border-color: ${({ theme, $selected }) =>
    theme.colors[$selected ? 'accent' : 'chip']};
  background-color: ${({ theme, $selected }) =>
    theme.colors[$selected ? 'accentTint' : 'chip']};
`

const Wrapping = styled.View`
  flex-flow: row wrap;
  align-items: center;
  column-gap: ${space.sm}px;
  max-width: 100%;
`

/** Segments share the width, and move to a new line if their words need it. */
const Segment = styled(Option)<{ $ofTwo: boolean }>`
  flex-direction: row;
  flex-grow: 1;
  align-items: center;
  justify-content: center;
  gap: ${space.sm}px;
  min-width: ${({ $ofTwo }) => ($ofTwo ? 48 : 25)}%;
  max-width: 100%;
  min-height: ${size.touch}px;
  padding: ${space.sm}px;
`
