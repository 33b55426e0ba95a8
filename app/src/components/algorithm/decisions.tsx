import {
  usePrefetchInfiniteQuery,
  useSuspenseInfiniteQuery,
  useSuspenseQuery,
} from '@tanstack/react-query'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { Decision } from '@autoinvest/contract/algorithm'

import { Boundary } from '@/components/common/boundary'
import { Button } from '@/components/common/button'
import { LeaveGuard } from '@/components/common/confirm-dialog'
import { IconBadge, type IconName } from '@/components/common/icon'
import { Column, Divider } from '@/components/common/layout'
import { ListRow } from '@/components/common/rows'
import { Section } from '@/components/common/section'
import { Sheet } from '@/components/common/sheet'
import { RowsSkeleton } from '@/components/common/skeleton'
import { Text } from '@/components/common/text'
import { useFormat } from '@/hooks/use-format'
import { checkupQuery, decisionsQuery } from '@/lib/queries/algorithm'

import { DecisionDetail } from './decision-detail'
import { Watch } from './watch'

interface Props {
  goalId: string
}

const ICONS: Record<Decision['cause'], IconName> = {
  drift: 'scale',
  model: 'swap',
  brake: 'shield',
  landing: 'landing',
  crowns: 'piggy-bank',
  idle_cash: 'sprout',
}

function History({ goalId }: Props): ReactElement | null {
  const { t } = useTranslation('algorithm')
  const format = useFormat()
  const query = useSuspenseInfiniteQuery(decisionsQuery(goalId))
  const decisions = query.data.pages.flatMap(page => page.items)
  // The sheet keeps its content while it slides away.
  const [sheet, setSheet] = useState<{ id: string; visible: boolean }>()
  const shown = decisions.find(({ id }) => id === sheet?.id)
  const close = (): void => setSheet(sheet && { ...sheet, visible: false })
  if (decisions.length === 0) return null

  return (
    <>
      <Divider />
      <Column gap="xs">
        <Text variant="label" color="secondary" level={3}>
          {t('history.title')}
        </Text>
        {decisions.map(({ id, cause, title, decidedOn, doneOn }) => (
          <ListRow
            key={id}
            leading={
              <IconBadge
                name={ICONS[cause]}
                tone={doneOn ? 'neutral' : 'info'}
              />
            }
            label={title}
            hint={doneOn ? format.longDay(decidedOn) : t('decision.underWay')}
            onPress={() => setSheet({ id, visible: true })}
          />
        ))}
        {query.hasNextPage && (
          <Button
            label={t('history.more')}
            variant="link"
            busy={query.isFetchingNextPage}
            onPress={() => query.fetchNextPage()}
          />
        )}
      </Column>
      {sheet?.visible && <LeaveGuard stepBack={close} />}
      {shown && (
        <Sheet visible={!!sheet?.visible} title={shown.title} onClose={close}>
          <DecisionDetail {...shown} />
        </Sheet>
      )}
    </>
  )
}

function Checked({ goalId }: Props): ReactElement {
  const { t } = useTranslation('algorithm')
  const format = useFormat()
  usePrefetchInfiniteQuery(decisionsQuery(goalId))
  const { data: checkup } = useSuspenseQuery(checkupQuery(goalId))
  const { checkedOn, state } = checkup
  const checked = checkedOn
    ? t('checkedOn', { day: format.longDay(checkedOn) })
    : t('firstCheck')
  return (
    <Section title={t('title')} hint={state === 'empty' ? undefined : checked}>
      <Watch {...checkup} />
      <History goalId={goalId} />
    </Section>
  )
}

/** A goal's section on its last check, its switches and every past decision. */
export function Decisions({ goalId }: Props): ReactElement {
  return (
    <Boundary frame={Section} fallback={<RowsSkeleton rows={2} />}>
      <Checked goalId={goalId} />
    </Boundary>
  )
}
