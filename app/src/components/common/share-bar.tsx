import type { ReactElement } from 'react'
import { ProgressBar } from 'react-native-paper'
import styled, { useTheme } from 'styled-components/native'

import { radius } from '@autoinvest/contract/tokens'

import { paint } from '@/lib/theme'

const HEIGHT = 6
/** The first hundred crowns towards a million still show. */
const LEAST_SHOWN = 0.02

interface Props {
  /** From 0 to 1. */
  share: number
  /** Names the bar for screen readers. Leave it out if text says the same. */
  label?: string
  /** A colour of the theme, such as a slice's. */
  color?: string
}

/** Progress towards a target, a fund's weight, or the way through a flow. */
export function ShareBar({ share, label, color }: Props): ReactElement {
  const { colors } = useTheme()
  const filled = Math.min(Math.max(share, 0), 1)
  return (
    <Slot aria-hidden={!label}>
      <Bar
        aria-label={label}
        aria-valuenow={Math.round(filled * 100)}
        progress={filled && Math.max(filled, LEAST_SHOWN)}
        color={color ?? colors.button}
        fillStyle={{ borderRadius: radius.bar }}
      />
    </Slot>
  )
}

/** On the web, Paper's bar takes the whole height of its parent. */
const Slot = styled.View`
  height: ${HEIGHT}px;
`

const Bar = styled(ProgressBar)`
  height: ${HEIGHT}px;
  border-radius: ${radius.bar}px;
  background-color: ${paint('divider')};
`
