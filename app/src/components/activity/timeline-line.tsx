import type { PropsWithChildren, ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import styled from 'styled-components/native'

import type { MonthHeading } from '@autoinvest/contract/activity'

import { IconBadge } from '@/components/common/icon'
import { Column, Row } from '@/components/common/layout'
import { ListRow } from '@/components/common/rows'
import { Text } from '@/components/common/text'
import { DipDocumentRows } from '@/components/dip/document-rows'
import { useFormat } from '@/hooks/use-format'
import { useGo } from '@/hooks/use-go'
import type { Line } from '@/lib/utils/timeline'

import { MonthSum } from './figures'
import {
  ShareStatement,
  StatementActions,
  useStatementDue,
} from './statement-actions'
import { TransactionRow } from './transaction-row'

const capital = (text: string): string =>
  text.charAt(0).toUpperCase() + text.slice(1)

interface HeadingProps extends PropsWithChildren {
  title: string
  gutter: number
  /** It floats above the rows. */
  stuck: boolean
}

function Heading({
  title,
  gutter,
  stuck,
  children,
}: HeadingProps): ReactElement {
  return (
    <HeadingBar
      testID={stuck ? 'stuck-heading' : undefined}
      $gutter={gutter}
      $stuck={stuck}
    >
      <Text variant="heading" level={2}>
        {title}
      </Text>
      {children}
    </HeadingBar>
  )
}

function SummaryRow({ year }: { year: number }): ReactElement {
  const { t } = useTranslation('activity')
  const go = useGo()
  return (
    <ListRow
      leading={<IconBadge name="calendar" />}
      label={t('summary.title', { year })}
      hint={t('summary.hint')}
      onPress={() => go.to('YearlySummary', { year: String(year) })}
    />
  )
}

function StatementRow({
  heading,
  today,
}: {
  heading: MonthHeading
  today?: string
}): ReactElement {
  const { t } = useTranslation('activity')
  const format = useFormat()
  const go = useGo()
  const due = useStatementDue(today)
  const { month, statement, statementOn } = heading
  const label = t('statement.title', { month: format.month(month) })
  if (!statement)
    return (
      <ListRow
        leading={<IconBadge name="clock" tone="neutral" />}
        label={label}
        hint={due(statementOn ?? '')}
      />
    )
  return (
    <StatementLine gap="sm">
      <Column grow>
        <ListRow
          leading={<IconBadge name="document" tone="neutral" />}
          label={label}
          hint={t('statement.issued', { day: format.day(statement.createdAt) })}
          trailing={false}
          onPress={() => go.to('Statement', { month })}
        />
      </Column>
      <ShareStatement statement={statement} />
    </StatementLine>
  )
}

interface Props {
  line: Line
  stuck: boolean
  gutter: number
  today?: string
  selectedId?: string
  onOpen: (id: string) => void
}

export function TimelineLine({
  line,
  stuck,
  gutter,
  today,
  selectedId,
  onOpen,
}: Props): ReactElement {
  const { t } = useTranslation('activity')
  const format = useFormat()
  switch (line.kind) {
    case 'gap':
      return <Gap />
    case 'underWay':
      return <Heading title={t('underWay')} gutter={gutter} stuck={stuck} />
    case 'year':
      return <Heading title={String(line.year)} gutter={gutter} stuck={stuck} />
    case 'month':
      return (
        <Heading
          title={capital(format.month(line.month))}
          gutter={gutter}
          stuck={stuck}
        >
          {line.heading && (
            <StatementActions heading={line.heading} today={today} />
          )}
        </Heading>
      )
    case 'sum':
      return (
        <SumInset $gutter={gutter}>
          <MonthSum heading={line.heading} />
        </SumInset>
      )
    case 'summary':
      return (
        <Inset $gutter={gutter}>
          <SummaryRow year={line.year} />
          <DipDocumentRows year={line.year} />
        </Inset>
      )
    case 'statement':
      return (
        <Inset $gutter={gutter}>
          <StatementRow heading={line.heading} today={today} />
        </Inset>
      )
    default:
      return (
        <TransactionRow
          row={line.row}
          today={today}
          selected={line.key === selectedId}
          gutter={gutter}
          onOpen={onOpen}
        />
      )
  }
}

const Inset = styled.View<{ $gutter: number }>`
  padding: 0 ${({ $gutter }) => $gutter}px;
`

const SumInset = styled(Inset)`
  padding-bottom: ${({ theme }) => theme.space.sm}px;
`

const HeadingBar = styled(Inset)<{ $stuck: boolean }>`
  flex-flow: row wrap;
  align-items: center;
  align-content: center;
  justify-content: space-between;
  column-gap: ${({ theme }) => theme.space.md}px;
  min-height: ${({ theme }) => theme.size.tabBar}px;
  background-color: ${({ theme }) => theme.colors.section};
  border-bottom-width: 1px;
  border-color: ${({ theme: { colors }, $stuck }) => ($stuck ? colors.divider : colors.section)};
`

const StatementLine = styled(Row)`
  margin-right: -12px;
`

const Gap = styled.View`
  height: ${({ theme }) => theme.space.md}px;
  margin-top: ${({ theme }) => theme.space.sm}px;
  background-color: ${({ theme }) => theme.colors.page};
`
