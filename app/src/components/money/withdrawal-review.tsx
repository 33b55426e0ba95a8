import { useQuery, useSuspenseQuery } from '@tanstack/react-query'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { Goal } from '@autoinvest/contract/goals'
import { settlementDay } from '@autoinvest/core/calendar/working-days'
import {
  type Money,
  moneyText,
  parseMoney,
} from '@autoinvest/core/money/amounts'

import { WithdrawalPreview } from '@/components/algorithm/withdrawal-preview'
import { Amount } from '@/components/common/amount'
import { Banner, OfflineBanner } from '@/components/common/banner'
import { Button } from '@/components/common/button'
import { LeaveGuard } from '@/components/common/confirm-dialog'
import { Column } from '@/components/common/layout'
import { Page } from '@/components/common/page'
import { DetailRow } from '@/components/common/rows'
import { Section } from '@/components/common/section'
import { Bone } from '@/components/common/skeleton'
import { Text } from '@/components/common/text'
import { useConfirmedRequest } from '@/hooks/use-confirmed-request'
import { useFormat } from '@/hooks/use-format'
import { useGo } from '@/hooks/use-go'
import { createWithdrawal } from '@/lib/api/withdrawals'
import { withdrawalPreviewQuery } from '@/lib/queries/algorithm'
import { paymentOptionsQuery } from '@/lib/queries/payments'
import { profileQuery } from '@/lib/queries/profile'

import { ExpectedMoneyWarning } from './expected-money-warning'
import { FallNote } from './fall-note'
import { TaxFreeNote } from './tax-free-note'

interface Props {
  goal: Goal
  amount: Money | 'all'
  onBack: () => void
}

export function WithdrawalReview({
  goal,
  amount,
  onBack,
}: Props): ReactElement {
  const { t } = useTranslation(['money', 'algorithm'])
  const format = useFormat()
  const go = useGo()
  const goalId = goal.id
  const { data: profile } = useSuspenseQuery(profileQuery)
  const { data: options } = useSuspenseQuery(paymentOptionsQuery)
  const { send, busy } = useConfirmedRequest(createWithdrawal, ({ id }) =>
    go.replace('Withdrawal', { withdrawalId: id })
  )
  const all = amount === 'all'
  const [fromCrowns, setFromCrowns] = useState(false)
  const wanted = all ? { all } : { amountCzk: moneyText(amount), fromCrowns }
  // Emptying the goal also settles the fee so far, whether by amount or by "all".
  const { data: preview, isPending } = useQuery(
    withdrawalPreviewQuery({ goalId, ...wanted })
  )
  const purpose = all
    ? t('withdraw.purposeAll', { goal: goal.name })
    : t('withdraw.purpose', { amount: format.money(amount) })
  // Near the goal's whole value, a fall in prices would leave less to pay.
  const certain = !all && amount * 10n <= parseMoney(goal.availableCzk) * 9n
  const debt = parseMoney(preview?.debtCzk ?? '0')
  const payout = certain ? amount - debt : preview?.payoutCzk

  return (
    <Page
      title={t('withdraw.reviewTitle')}
      plain
      footer={
        <Button
          label={t('withdraw.confirm')}
          icon="lock"
          needsNetwork
          busy={busy}
          onPress={() => send({ goalId, ...wanted }, purpose)}
        />
      }
    >
      <Section>
        <OfflineBanner />
        <Column gap="xs" align="center">
          <Text variant="label" color="secondary">
            {t(certain ? 'withdraw.youGet' : 'withdraw.about')}
          </Text>
          {payout === undefined && isPending ? (
            <Bone width={160} height={40} />
          ) : (
            <Amount
              value={payout ?? (all ? goal.availableCzk : amount)}
              variant="balance"
            />
          )}
        </Column>
        {debt > 0n && (
          <Banner
            tone="warning"
            message={t('algorithm:preview.debt', { debt: format.money(debt) })}
          />
        )}
        {preview?.fall && (
          <FallNote
            fall={preview.fall}
            amountCzk={moneyText(parseMoney(preview.payoutCzk) + debt)}
            onFromCrowns={all ? undefined : () => setFromCrowns(true)}
          />
        )}
        <Column gap="none">
          <DetailRow label={t('withdraw.from')} value={goal.name} />
          <DetailRow label={t('withdraw.to')} value={profile.maskedIban} />
          <DetailRow
            label={t('withdraw.expected')}
            value={format.longDay(settlementDay(options.today))}
          />
        </Column>
        {all && (
          <Banner
            tone="warning"
            title={t('withdraw.closesTitle')}
            message={t('withdraw.closes')}
          />
        )}
        {all && <ExpectedMoneyWarning goalId={goalId} />}
        {preview && <TaxFreeNote {...preview} />}
        <WithdrawalPreview wanted={{ goalId, ...wanted }} />
      </Section>
      <LeaveGuard stepBack={onBack} />
    </Page>
  )
}
