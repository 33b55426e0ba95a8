import type { ReactElement } from 'react'
import styled from 'styled-components/native'

import { Column } from '@/components/common/layout'
import { Text } from '@/components/common/text'
import { useWide } from '@/hooks/use-wide'
import type { Format } from '@/lib/utils/format'

/** Crowns as everywhere else, and any other currency by its code. */
export function showSum(
  format: Format,
  { amount, currency }: { amount: string; currency: string }
): string {
  return currency === 'CZK'
    ? format.money(amount, { places: 'exact' })
    : `${format.decimal(amount)}\u00a0${currency}`
}

interface Props {
  main: string
  /** Smaller lines under it. Empty ones are left out. */
  notes: (string | false | null)[]
  /** The table's first column, which heads a card in a narrow window. */
  first?: boolean
}

/** A table cell of several lines. */
export function Lines({ main, notes, first }: Props): ReactElement {
  const align = useWide() || first ? 'left' : 'right'
  return (
    <Cell gap="none">
      <Text selectable bold={first} align={align}>
        {main}
      </Text>
      {notes.filter(Boolean).map((note, index) => (
        <Text
          key={index}
          variant="small"
          color="secondary"
          selectable
          align={align}
        >
          {note}
        </Text>
      ))}
    </Cell>
  )
}

/** Keeps a label near its value on a wide page. */
export const Narrow = styled(Column)`
  max-width: 520px;
`

const Cell = styled(Column)`
  max-width: 100%;
`
