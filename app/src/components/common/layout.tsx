import type { ReactElement } from 'react'
import { View, type ViewProps, type ViewStyle } from 'react-native'
import { Divider as PaperDivider } from 'react-native-paper'
import styled from 'styled-components/native'

import { radius, space } from '@autoinvest/contract/tokens'

import { paint } from '@/lib/theme'

export interface StackProps extends ViewProps {
  gap?: keyof typeof space | 'none'
  align?: ViewStyle['alignItems']
  justify?: ViewStyle['justifyContent']
  /** Takes the free space of its parent. */
  grow?: boolean
  wrap?: boolean
}

/** Children one under another. */
export function Column({
  gap = 'md',
  align,
  justify,
  grow,
  wrap,
  style,
  ...rest
}: StackProps): ReactElement {
  return (
    <View
      {...rest}
      style={[
        {
          gap: gap === 'none' ? 0 : space[gap],
          alignItems: align,
          justifyContent: justify,
        },
        grow && { flex: 1 },
        wrap && { flexWrap: 'wrap' },
        style,
      ]}
    />
  )
}

/** Children side by side. */
export function Row({ style, ...rest }: StackProps): ReactElement {
  return (
    <Column
      align="center"
      {...rest}
      style={[{ flexDirection: 'row' }, style]}
    />
  )
}

/** A rounded box inside a section. */
export const Card = styled.View`
  gap: ${space.md}px;
  padding: ${space.lg}px;
  border-radius: ${radius.card}px;
  background-color: ${paint('card')};
`

export const Divider = styled(PaperDivider).attrs({ bold: true })``

/** The two columns of a wide page, side by side in a `Row`. */
export const Wider = styled(Column)`
  flex: 3;
`

export const Narrower = styled(Column)`
  flex: 2;
`
