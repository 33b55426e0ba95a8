import type { ReactElement, ReactNode } from 'react'
import type { StyleProp, ViewStyle } from 'react-native'
import { useTheme } from 'styled-components/native'

import { useWide } from '@/hooks/use-wide'

import { Column, Row, type StackProps } from './layout'
import { Text } from './text'

interface Props {
  title?: string
  /** A sentence under the title. */
  hint?: string
  /** A link or an icon button beside the title. */
  action?: ReactNode
  /** The space between children. Lists of rows use `none`. */
  gap?: StackProps['gap']
  style?: StyleProp<ViewStyle>
  children?: ReactNode
}

/** A full-width band on a phone, and a rounded panel on a wide screen. */
export function Section({
  title,
  hint,
  action,
  gap = 'lg',
  style,
  children,
}: Props): ReactElement {
  const { colors, radius, space } = useTheme()
  const wide = useWide()
  return (
    <Column
      style={[
        {
          backgroundColor: colors.section,
          paddingHorizontal: wide ? space.xl + space.xs : space.lg,
          // Rows bring padding of their own.
          paddingTop: gap === 'none' && !title ? space.sm : space.xl,
          paddingBottom: gap === 'none' ? space.md : space.xl,
          borderRadius: wide ? radius.card : 0,
        },
        style,
      ]}
    >
      {title !== undefined && (
        <Column gap="xs">
          <Row>
            <Text variant="heading" level={2} grow>
              {title}
            </Text>
            {action && <Row style={{ marginVertical: -10 }}>{action}</Row>}
          </Row>
          {hint && <Text color="secondary">{hint}</Text>}
        </Column>
      )}
      <Column gap={gap}>{children}</Column>
    </Column>
  )
}
