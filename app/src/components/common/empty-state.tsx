import type { ReactElement, ReactNode } from 'react'
import { useTheme } from 'styled-components/native'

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
  const { space } = useTheme()
  return (
    <Column
      gap="xl"
      align="center"
      style={{
        alignSelf: 'center',
        width: '100%',
        maxWidth: 400,
        paddingVertical: space.xxl,
      }}
    >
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
      {children && (
        <Column gap="sm" style={{ alignSelf: 'stretch' }}>
          {children}
        </Column>
      )}
    </Column>
  )
}
