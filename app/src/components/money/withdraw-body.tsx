import { usePrefetchQuery, useSuspenseQuery } from '@tanstack/react-query'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { amount as typedMoney } from '@autoinvest/contract/common'
import type { Goal } from '@autoinvest/contract/goals'
import { type Money, parseMoney } from '@autoinvest/core/money/amounts'

import { RootedBanner } from '@/components/account/banners'
import { Amount } from '@/components/common/amount'
import { AmountEntry } from '@/components/common/amount-entry'
import { OfflineBanner } from '@/components/common/banner'
import { Button } from '@/components/common/button'
import { Toggle } from '@/components/common/chips'
import { EmptyState } from '@/components/common/empty-state'
import { Column } from '@/components/common/layout'
import { Page } from '@/components/common/page'
import { Section } from '@/components/common/section'
import { Text } from '@/components/common/text'
import { EndingBody } from '@/components/dip/ending-body'
import { useUnderWay } from '@/hooks/data/use-under-way'
import { useFormat } from '@/hooks/use-format'
import { useGo } from '@/hooks/use-go'
import { useRooted } from '@/hooks/use-rooted'
import { goalQuery } from '@/lib/queries/goals'
import { paymentOptionsQuery } from '@/lib/queries/payments'

import { useTaxFreeHint } from './tax-free-note'
import { UnderWayRow } from './under-way-row'
import { WithdrawalReview } from './withdrawal-review'

interface Props {
  goalId: string
  suggested?: string
}

export function WithdrawBody({ goalId, suggested }: Props): ReactElement {
  const { data: goal } = useSuspenseQuery(goalQuery(goalId))
  if (goal.locked) return <EndingBody goalId={goalId} />
  return <WithdrawForm goal={goal} suggested={suggested} />
}

function WithdrawForm({
  goal,
  suggested = '',
}: Omit<Props, 'goalId'> & { goal: Goal }): ReactElement {
  const goalId = goal.id
  const { t } = useTranslation(['money', 'common'])
  const format = useFormat()
  const go = useGo()
  const rooted = useRooted()
  // Read now, so that the review opens at once.
  usePrefetchQuery(paymentOptionsQuery)
  const underWay = useUnderWay(goalId).filter(
    item => item.kind === 'withdrawal'
  )
  const taxFree = useTaxFreeHint(goal)
  const [all, setAll] = useState(false)
  const [typed, setTyped] = useState(suggested)
  const [reviewed, setReviewed] = useState<Money | 'all' | null>(null)

  if (reviewed !== null) {
    return (
      <WithdrawalReview
        goal={goal}
        amount={reviewed}
        onBack={() => setReviewed(null)}
      />
    )
  }

  const available = parseMoney(goal.availableCzk)
  const most = format.money(available)
  // A decimal point that was just typed is no mistake yet.
  const read = typedMoney.safeParse(typed.replace(/[.,]$/, '') || '0')
  const amount = read.data ?? 0n
  const error =
    amount > available
      ? t('withdraw.tooMuch', { most })
      : read.error?.issues[0]?.message
  const ready = !rooted && (all || (amount > 0n && !error))
  const review = (): void => {
    if (ready) setReviewed(all ? 'all' : amount)
  }

  return (
    <Page
      title={t('withdraw.title')}
      plain
      footer={
        available > 0n && (
          <Button
            label={t('common:continue')}
            disabled={!ready}
            needsNetwork
            onPress={review}
          />
        )
      }
    >
      <Section>
        <OfflineBanner />
        <RootedBanner />
        {underWay.map(item => (
          <UnderWayRow key={item.id} item={item} />
        ))}
        {available === 0n ? (
          <EmptyState
            icon="wallet"
            tone="neutral"
            title={t('withdraw.nothing')}
            hint={t('withdraw.nothingHint')}
          >
            <Button
              label={t('toGoal')}
              variant="quiet"
              onPress={() => go.backTo('GoalDetail', { goalId })}
            />
          </EmptyState>
        ) : (
          <>
            <Toggle
              label={t('withdraw.howMuch')}
              options={[
                { value: false, label: t('withdraw.part') },
                { value: true, label: t('withdraw.all') },
              ]}
              value={all}
              onChange={setAll}
            />
            {all ? (
              <Column gap="sm" align="center">
                <Text variant="label" color="secondary" align="center">
                  {t('withdraw.allOf', { goal: goal.name })}
                </Text>
                <Amount value={available} variant="balance" />
                <Text color="secondary" align="center">
                  {t('withdraw.allHint')}
                </Text>
              </Column>
            ) : (
              <AmountEntry
                label={t('withdraw.amount', { goal: goal.name })}
                hint={`${t('withdraw.available', { most })} ${taxFree}`.trim()}
                error={error}
                decimals
                compact={underWay.length > 1}
                value={typed}
                onChange={setTyped}
                onSubmit={review}
              />
            )}
          </>
        )}
      </Section>
    </Page>
  )
}
