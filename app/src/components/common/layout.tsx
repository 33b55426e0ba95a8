import type { ReactElement } from 'react'
import { View, type ViewProps, type ViewStyle } from 'react-native'
import styled from 'styled-components/native'

import { space } from '@autoinvest/contract/tokens'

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
  border-radius: ${({ theme }) => theme.radius.card}px;
  background-color: ${({ theme }) => theme.colors.card};
`

export const Divider = styled.View`
  height: 1px;
  background-color: ${({ theme }) => theme.colors.divider};
`
