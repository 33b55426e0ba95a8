import type { ReactElement } from 'react'
import styled from 'styled-components/native'

import { Column } from '@/components/common/layout'
import { Text } from '@/components/common/text'

interface Props {
  name: string
  /** Null for an exchange rate. */
  isin: string | null
  ticker?: string
}

export function FundName({ name, isin, ticker }: Props): ReactElement {
  return (
    <Lines gap="none">
      <Text bold selectable>
        {name}
      </Text>
      {isin && (
        <Text variant="small" color="secondary" selectable>
          {ticker ? `${ticker} · ${isin}` : isin}
        </Text>
      )}
    </Lines>
  )
}

const Lines = styled(Column)`
  max-width: 100%;
  flex-shrink: 1;
`
