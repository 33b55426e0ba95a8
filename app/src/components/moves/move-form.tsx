import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { amount as typedMoney } from '@autoinvest/contract/common'
import type { Goal } from '@autoinvest/contract/goals'
import { moneyText, parseMoney } from '@autoinvest/core/money/amounts'

import { Amount } from '@/components/common/amount'
import { AmountEntry } from '@/components/common/amount-entry'
import { OfflineBanner } from '@/components/common/banner'
import { Button } from '@/components/common/button'
import { Toggle } from '@/components/common/chips'
import { LeaveGuard } from '@/components/common/confirm-dialog'
import { Column } from '@/components/common/layout'
import { Page } from '@/components/common/page'
import { Section } from '@/components/common/section'
import { Text } from '@/components/common/text'
import { useFormat } from '@/hooks/use-format'
import { typedAmount } from '@/lib/utils/keypad'

import { MoveReview } from './move-review'

interface Props {
  from: Goal
  to: Goal
  /** An offered amount. */
  amount?: string
  onBack?: () => void
}

export function MoveForm({
  from,
  to,
  amount: offered,
  onBack,
}: Props): ReactElement {
  const { t } = useTranslation(['split', 'money', 'common'])
  const format = useFormat()
  const [all, setAll] = useState(false)
  const [typed, setTyped] = useState(typedAmount(offered ?? ''))
  const [reviewing, setReviewing] = useState(false)
  const available = parseMoney(from.availableCzk)
  const most = format.money(available)
  // A decimal point that was just typed is no mistake yet.
  const read = typedMoney.safeParse(typed.replace(/[.,]$/, '') || '0')
  const amount = read.data ?? 0n

  if (reviewing) {
    const wanted = all ? { all } : { amountCzk: moneyText(amount) }
    return (
      <MoveReview
        from={from}
        to={to}
        wanted={wanted}
        onBack={() => setReviewing(false)}
      />
    )
  }

  const error =
    amount > available
      ? t('move.tooMuch', { most })
      : read.error?.issues[0]?.message
  const ready = all ? available > 0n : amount > 0n && !error
  const review = (): void => setReviewing(ready)
  const label = t('move.between', { from: from.name, to: to.name })
  return (
    <Page
      title={t('move.title')}
      plain
      footer={
        <Button
          label={t('common:continue')}
          disabled={!ready}
          needsNetwork
          onPress={review}
        />
      }
    >
      <Section>
        <OfflineBanner />
        <Toggle
          label={t('move.howMuch')}
          options={[
            { value: false, label: t('money:withdraw.part') },
            { value: true, label: t('money:withdraw.all') },
          ]}
          value={all}
          onChange={setAll}
        />
        {all ? (
          <Column gap="sm" align="center">
            <Text variant="label" color="secondary" align="center">
              {label}
            </Text>
            <Amount value={available} variant="balance" />
            <Text color="secondary" align="center">
              {t('move.allHint', { goal: from.name })}
            </Text>
          </Column>
        ) : (
          <AmountEntry
            label={label}
            hint={t('move.available', { most })}
            error={error}
            decimals
            value={typed}
            onChange={setTyped}
            onSubmit={review}
          />
        )}
      </Section>
      <LeaveGuard stepBack={onBack} />
    </Page>
  )
}
