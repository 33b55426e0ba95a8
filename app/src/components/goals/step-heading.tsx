import { type ComponentRef, type ReactElement, useEffect, useRef } from 'react'
import { AccessibilityInfo, Platform, type View } from 'react-native'
import styled from 'styled-components/native'

import { Text } from '@/components/common/text'

/** Starts the keyboard and screen readers at the top of each new step. */
export function StepHeading({
  title,
  lead,
}: {
  title: string
  lead?: string
}): ReactElement {
  const view = useRef<ComponentRef<typeof View>>(null)
  useEffect(() => {
    if (Platform.OS !== 'web') AccessibilityInfo.announceForAccessibility(title)
    else if (document.activeElement?.tagName !== 'INPUT') view.current?.focus()
  }, [title])
  return (
    // Only an inline style outranks the page's focus ring.
    <Heading ref={view} tabIndex={-1} style={{ outlineWidth: 0 }}>
      <Text variant="title" level={2}>
        {title}
      </Text>
      {lead && <Text color="secondary">{lead}</Text>}
    </Heading>
  )
}

const Heading = styled.View`
  gap: 6px;
`
