import type { ReactElement, ReactNode } from 'react'
import type { StyleProp, ViewStyle } from 'react-native'
import styled from 'styled-components/native'

import { radius, space } from '@autoinvest/contract/tokens'

import { useWide } from '@/hooks/use-wide'
import { paint } from '@/lib/theme'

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
  const wide = useWide()
  // Rows bring padding of their own.
  const ofRows = gap === 'none'
  const padding = {
    paddingTop: ofRows && !title ? space.sm : space.xl,
    paddingBottom: ofRows ? space.md : space.xl,
  }
  return (
    <Band $wide={wide} style={[padding, style]}>
      {title !== undefined && (
        <Column gap="xs">
          <Row wrap>
            <Title variant="heading" level={2}>
              {title}
            </Title>
            {action && <Action>{action}</Action>}
          </Row>
          {hint && <Text color="secondary">{hint}</Text>}
        </Column>
      )}
      <Column gap={gap}>{children}</Column>
    </Band>
  )
}

const Band = styled.View<{ $wide: boolean }>`
  gap: ${space.md}px;
  padding-horizontal: ${({ $wide }) => ($wide ? space.xl + space.xs : space.lg)}px;
  border-radius: ${({ $wide }) => ($wide ? radius.card : 0)}px;
  background-color: ${paint('section')};
`

/** With large text, the action moves under the title. */
const Title = styled(Text)`
  flex-grow: 1;
  flex-basis: 45%;
`

const Action = styled(Row)`
  max-width: 100%;
  margin-vertical: -10px;
`
