import type { ReactElement, ReactNode } from 'react'
import styled from 'styled-components/native'

import { Column } from '@/components/common/layout'
import { Tappable } from '@/components/common/tappable'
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
  /** Makes the main line a link. */
  onOpen?: () => void
  /** Stands under the lines. */
  mark?: ReactNode
}

/** A table cell of several lines. */
export function Lines({
  main,
  notes,
  first,
  onOpen,
  mark,
}: Props): ReactElement {
  const align = useWide() || first ? 'left' : 'right'
  return (
    <Cell gap="none" align={align === 'left' ? 'flex-start' : 'flex-end'}>
      {onOpen ? (
        <Tappable role="link" onPress={onOpen}>
          <Text bold color="accent">
            {main}
          </Text>
        </Tappable>
      ) : (
        <Line selectable bold={first} align={align}>
          {main}
        </Line>
      )}
      {notes.filter(Boolean).map((note, index) => (
        <Line
          key={index}
          variant="small"
          color="secondary"
          selectable
          align={align}
        >
          {note}
        </Line>
      ))}
      {mark}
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

const Line = styled(Text)`
  max-width: 100%;
`
