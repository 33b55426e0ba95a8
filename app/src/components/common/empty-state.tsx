import type { ReactElement, ReactNode } from 'react'
import styled from 'styled-components/native'

import { space } from '@autoinvest/contract/tokens'

import type { Tone } from '@/lib/theme'

import { IconBadge, type IconName } from './icon'
import { Column } from './layout'
import { Text } from './text'

interface Props {
  icon: IconName
  title: string
  hint?: string
  tone?: Tone
  /** The button that says what to do next. */
  children?: ReactNode
}

/** An empty list, a failure, or the result of a flow. */
export function EmptyState({
  icon,
  title,
  hint,
  tone,
  children,
}: Props): ReactElement {
  return (
    <Middle gap="xl" align="center">
      <IconBadge name={icon} tone={tone} size={72} />
      <Column gap="sm">
        <Text variant="subtitle" level={2} align="center">
          {title}
        </Text>
        {hint && (
          <Text color="secondary" align="center">
            {hint}
          </Text>
        )}
      </Column>
      {children && <Actions gap="sm">{children}</Actions>}
    </Middle>
  )
}

const Middle = styled(Column)`
  align-self: center;
  width: 100%;
  max-width: 400px;
  padding: ${space.xxl}px 0;
`

const Actions = styled(Column)`
  align-self: stretch;
`
