import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import type { Day } from '@autoinvest/core/calendar/days'

import { Pill } from '@/components/common/amount'
import { Row } from '@/components/common/layout'
import { Text } from '@/components/common/text'
import { dueDayOf, useOverdue, useWaited } from '@/hooks/use-waited'

/** A mark, once the day by which something was due has passed. */
export function Overdue({ dueOn }: { dueOn: Day }): ReactNode {
  const { t } = useTranslation('staff')
  const isOverdue = useOverdue()
  return isOverdue(dueOn) && <Pill label={t('overdue')} tone="danger" />
}

interface WaitingProps {
  queue: string
  since: string
}

/** How long an item of a queue has waited, marked if that is too long. */
export function Waiting({ queue, since }: WaitingProps): ReactElement {
  const waited = useWaited()
  return (
    <Row gap="sm" wrap>
      <Text>{waited(since)}</Text>
      <Overdue dueOn={dueDayOf(queue, since)} />
    </Row>
  )
}
