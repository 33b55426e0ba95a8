import type { PropsWithChildren, ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useTheme } from 'styled-components/native'

import type { MonthHeading } from '@autoinvest/contract/activity'

import { IconBadge } from '@/components/common/icon'
import { Row } from '@/components/common/layout'
import { ListRow } from '@/components/common/rows'
import { Text } from '@/components/common/text'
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
  const { colors, size } = useTheme()
  return (
    <Row
      testID={stuck ? 'stuck-heading' : undefined}
      justify="space-between"
      style={{
        minHeight: size.tabBar,
        paddingHorizontal: gutter,
        backgroundColor: colors.section,
        borderBottomWidth: 1,
        borderColor: stuck ? colors.divider : colors.section,
      }}
    >
      <Text variant="heading" level={2}>
        {title}
      </Text>
      {children}
    </Row>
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
    <Row gap="sm" style={{ marginRight: -12 }}>
      <View style={{ flex: 1 }}>
        <ListRow
          leading={<IconBadge name="document" tone="neutral" />}
          label={label}
          hint={t('statement.issued', { day: format.day(statement.createdAt) })}
          trailing={false}
          onPress={() => go.to('Statement', { month })}
        />
      </View>
      <ShareStatement statement={statement} />
    </Row>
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
  const { colors, space } = useTheme()
  const inset = { paddingHorizontal: gutter }
  switch (line.kind) {
    case 'gap':
      return (
        <View
          style={{
            height: space.md,
            marginTop: space.sm,
            backgroundColor: colors.page,
          }}
        />
      )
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
        <View style={[inset, { paddingBottom: space.sm }]}>
          <MonthSum heading={line.heading} />
        </View>
      )
    case 'summary':
      return (
        <View style={inset}>
          <SummaryRow year={line.year} />
        </View>
      )
    case 'statement':
      return (
        <View style={inset}>
          <StatementRow heading={line.heading} today={today} />
        </View>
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
