import { type ComponentRef, type ReactElement, useEffect, useRef } from 'react'
import { AccessibilityInfo, Platform, View } from 'react-native'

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
    <View ref={view} tabIndex={-1} style={{ gap: 6, outlineWidth: 0 }}>
      <Text variant="title" level={2}>
        {title}
      </Text>
      {lead && <Text color="secondary">{lead}</Text>}
    </View>
  )
}
