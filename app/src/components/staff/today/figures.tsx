import type { ReactElement } from 'react'

import { Card, Row } from '@/components/common/layout'
import { Text } from '@/components/common/text'

/** Labelled numbers side by side, wrapping on a narrow window. */
export function Figures({
  figures,
}: {
  figures: [label: string, value: string][]
}): ReactElement {
  return (
    <Row wrap align="stretch">
      {figures.map(([label, value]) => (
        <Card key={label} style={{ flexGrow: 1, flexBasis: 150, gap: 2 }}>
          <Text variant="small" color="secondary">
            {label}
          </Text>
          <Text variant="heading" selectable>
            {value}
          </Text>
        </Card>
      ))}
    </Row>
  )
}
