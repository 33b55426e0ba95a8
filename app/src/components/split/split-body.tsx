import { usePrefetchQuery, useSuspenseQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { IdentityBanner } from '@/components/account/banners'
import { OfflineBanner } from '@/components/common/banner'
import { Button } from '@/components/common/button'
import { LeaveGuard } from '@/components/common/confirm-dialog'
import { Row } from '@/components/common/layout'
import { Page } from '@/components/common/page'
import { Section } from '@/components/common/section'
import { Text } from '@/components/common/text'
import { BankOrder } from '@/components/money/bank-order'
import { GoalChoice } from '@/components/money/goal-choice'
import { useShares } from '@/hooks/data/use-shares'
import { useConfirmedRequest } from '@/hooks/use-confirmed-request'
import { useFormat } from '@/hooks/use-format'
import { useGo } from '@/hooks/use-go'
import { saveSplit } from '@/lib/api/split'
import { queryClient } from '@/lib/queries/client'
import { goalsQuery } from '@/lib/queries/goals'
import { splitQuery } from '@/lib/queries/split'
import { toast } from '@/lib/toast'
import { ALL } from '@/types/routes'

import { ShareRow } from './share-row'
import { SuggestButton } from './suggest-button'

export function SplitBody(): ReactElement {
  const { t } = useTranslation('split')
  const format = useFormat()
  const go = useGo()
  usePrefetchQuery(goalsQuery)
  const { data: split } = useSuspenseQuery(splitQuery)
  const { lines, left, isChanged, asked, ...shares } = useShares()
  const { send, busy } = useConfirmedRequest(saveSplit, saved => {
    queryClient.setQueryData(splitQuery.queryKey, saved)
    shares.reset()
    toast.success(t('saved'))
  })
  if (lines.length === 0) return <GoalChoice />

  const isEditing = isChanged || split.parts.length === 0
  function balance(): string {
    if (Number.isNaN(left)) return t('wholePercent')
    if (left === 0) return t('complete')
    const percent = format.percent(Math.abs(left) / 100, { places: 0 })
    return t(left > 0 ? 'left' : 'over', { percent })
  }
  const footer = isEditing ? (
    <>
      <Text
        variant="small"
        color={left < 0 ? 'loss' : 'secondary'}
        align="center"
        role="status"
      >
        {balance()}
      </Text>
      <Button
        label={t('save')}
        disabled={left !== 0}
        needsNetwork
        busy={busy}
        onPress={() => send(asked, t('purpose'))}
      />
    </>
  ) : (
    <Row wrap>
      <Button
        label={t('once')}
        variant="quiet"
        grow
        needsNetwork
        onPress={() => go.to('Invest', { goalId: ALL })}
      />
      <Button
        label={t('regularly')}
        grow
        needsNetwork
        onPress={() => go.to('Recurring', { goalId: ALL })}
      />
    </Row>
  )

  return (
    <Page
      title={t('title')}
      footer={footer}
      aside={
        split.variableSymbol && (
          <Section title={t('symbolTitle')} hint={t('symbolHint')}>
            <BankOrder
              order={{ ...split, variableSymbol: split.variableSymbol }}
            />
          </Section>
        )
      }
    >
      <Section
        title={t('sharesTitle')}
        hint={t('sharesHint')}
        action={<SuggestButton onSuggested={shares.take} />}
      >
        <OfflineBanner />
        <IdentityBanner />
        {lines.map(line => (
          <ShareRow
            key={line.goal.id}
            line={line}
            onChange={text => shares.type(line.goal.id, text)}
          />
        ))}
        <Text variant="small" color="secondary">
          {t('overflow')}
        </Text>
      </Section>
      <LeaveGuard unsaved={isChanged} />
    </Page>
  )
}
