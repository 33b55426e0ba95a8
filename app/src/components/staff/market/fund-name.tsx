import type { ReactElement } from 'react'

import { Column } from '@/components/common/layout'
import { Text } from '@/components/common/text'

interface Props {
  name: string
  isin: string
  ticker?: string
}

export function FundName({ name, isin, ticker }: Props): ReactElement {
  return (
    <Column gap="none" style={{ maxWidth: '100%', flexShrink: 1 }}>
      <Text bold selectable>
        {name}
      </Text>
      <Text variant="small" color="secondary" selectable>
        {ticker ? `${ticker} · ${isin}` : isin}
      </Text>
    </Column>
  )
}
