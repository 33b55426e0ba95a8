import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import styled from 'styled-components/native'

import { Row } from '@/components/common/layout'
import { Text } from '@/components/common/text'
import { useWide } from '@/hooks/use-wide'

export interface TableColumn<Item> {
  title: string
  /** Text, or any element. */
  cell: (item: Item) => ReactNode
  /** Its share of the width, where the others have 1. */
  flex?: number
  /** For amounts. */
  right?: boolean
}

export interface TableProps<Item> {
  /** Names the table for screen readers. */
  label: string
  columns: TableColumn<Item>[]
  items: readonly Item[]
  keyOf: (item: Item) => string
  /** Compact buttons at the end of a row. */
  actions?: (item: Item) => ReactNode
  /** The width of the actions, in the measure of `flex`. */
  actionsFlex?: number
  /** A sentence, or an `EmptyState`, in place of a table with no rows. */
  empty: ReactNode
}

interface ValueProps {
  children: ReactNode
  right?: boolean
  bold?: boolean
}

function Value({ children, right, bold }: ValueProps): ReactNode {
  if (typeof children !== 'string' && typeof children !== 'number')
    return children
  return (
    <Figures selectable bold={bold} align={right ? 'right' : 'left'}>
      {children}
    </Figures>
  )
}

/** A narrow window gets each row as a card, headed by its first column. */
function Cards<Item>({
  label,
  columns: [first, ...others],
  items,
  keyOf,
  actions,
}: TableProps<Item>): ReactElement {
  return (
    <View role="list" aria-label={label}>
      {items.map(item => (
        <Entry key={keyOf(item)} role="listitem">
          <Value bold>{first?.cell(item)}</Value>
          {others.map(({ title, cell }) => (
            <Row key={title} align="flex-start">
              <Caption color="secondary">{title}</Caption>
              <CardCell>
                <Value right>{cell(item)}</Value>
              </CardCell>
            </Row>
          ))}
          {actions && (
            <Row gap="sm" wrap>
              {actions(item)}
            </Row>
          )}
        </Entry>
      ))}
    </View>
  )
}

export function Table<Item>(props: TableProps<Item>): ReactNode {
  const { t } = useTranslation('staff')
  const wide = useWide()
  const { label, items, keyOf, actions, actionsFlex = 2, empty } = props
  if (items.length === 0)
    return typeof empty === 'string' ? (
      <Text color="secondary">{empty}</Text>
    ) : (
      empty
    )
  if (!wide) return <Cards {...props} />

  const columns = [...props.columns]
  if (actions)
    columns.push({
      title: t('table.actions'),
      flex: actionsFlex,
      right: true,
      cell: item => (
        <Actions gap="sm" wrap justify="flex-end">
          {actions(item)}
        </Actions>
      ),
    })
  const placed = ({ flex = 1, right }: TableColumn<Item>) =>
    ({ flex, alignItems: right ? 'flex-end' : 'flex-start' }) as const

  return (
    <View role="table" aria-label={label}>
      <Head role="row">
        {columns.map(column => (
          <Cell key={column.title} role="columnheader" style={placed(column)}>
            <Text
              variant="label"
              color="secondary"
              align={column.right ? 'right' : 'left'}
            >
              {column.title}
            </Text>
          </Cell>
        ))}
      </Head>
      {items.map(item => (
        <Line key={keyOf(item)} role="row">
          {columns.map(column => (
            <Cell key={column.title} role="cell" style={placed(column)}>
              <Value right={column.right}>{column.cell(item)}</Value>
            </Cell>
          ))}
        </Line>
      ))}
    </View>
  )
}

const Entry = styled.View`
  gap: ${({ theme }) => theme.space.xs}px;
  padding: ${({ theme }) => theme.space.md}px 0;
  border-top-width: 1px;
  border-color: ${({ theme }) => theme.colors.divider};
`

const Line = styled(Entry)`
  flex-direction: row;
  align-items: center;
  gap: ${({ theme }) => theme.space.lg}px;
`

const Cell = styled.View`
  min-width: 0;
`

const Head = styled(Line)`
  border-top-width: 0;
  padding-top: 0;
`

const CardCell = styled(Cell)`
  flex: 1;
  align-items: flex-end;
`

const Caption = styled(Text)`
  max-width: 45%;
`

const Figures = styled(Text)`
  max-width: 100%;
  font-variant: tabular-nums;
`

const Actions = styled(Row)`
  max-width: 100%;
`
