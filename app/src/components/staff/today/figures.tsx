import type { ReactElement } from 'react'
import styled from 'styled-components/native'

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
        <Figure key={label}>
          <Text variant="small" color="secondary">
            {label}
          </Text>
          <Text variant="heading" selectable>
            {value}
          </Text>
        </Figure>
      ))}
    </Row>
  )
}

const Figure = styled(Card)`
  flex-grow: 1;
  flex-basis: 150px;
  gap: 2px;
`
