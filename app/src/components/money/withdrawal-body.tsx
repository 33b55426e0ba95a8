import { useSuspenseQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { Withdrawal } from '@autoinvest/contract/withdrawals'

import { Amount } from '@/components/common/amount'
import { Banner, OfflineBanner } from '@/components/common/banner'
import { Button } from '@/components/common/button'
import { Column } from '@/components/common/layout'
import { Page } from '@/components/common/page'
import { Section } from '@/components/common/section'
import { Text } from '@/components/common/text'
import { useGo } from '@/hooks/use-go'
import { cancelWithdrawal } from '@/lib/api/withdrawals'
import { withdrawalQuery } from '@/lib/queries/withdrawals'

import { TakeBackButton } from './take-back-button'
import { WithdrawalSteps } from './withdrawal-steps'

const HEADINGS = {
  requested: 'underWay',
  selling: 'underWay',
  approved: 'underWay',
  paid: 'paid',
  returned: 'returned',
  rejected: 'rejected',
  cancelled: 'cancelled',
} as const satisfies Record<Withdrawal['status'], string>

export function WithdrawalBody({
  withdrawalId,
}: {
  withdrawalId: string
}): ReactElement {
  const { t } = useTranslation(['money', 'common'])
  const go = useGo()
  const { data: withdrawal } = useSuspenseQuery(withdrawalQuery(withdrawalId))
  const { status, note, goalId, all } = withdrawal
  const calledOff = status === 'rejected' || status === 'cancelled'

  return (
    <Page
      title={t('progress.title')}
      plain
      refreshable
      footer={
        <Button
          label={t('common:done')}
          onPress={() =>
            all && !calledOff
              ? go.to('Home')
              : go.backTo('GoalDetail', { goalId })
          }
        />
      }
    >
      <Section gap="xl">
        <OfflineBanner />
        <Column gap="xs" align="center">
          <Text variant="heading" level={2} align="center">
            {t(`progress.heading.${HEADINGS[status]}`)}
          </Text>
          <Amount
            value={withdrawal.payoutCzk}
            variant="balance"
            color={calledOff ? 'secondary' : 'text'}
          />
          {withdrawal.estimate && (
            <Text variant="small" color="secondary" align="center">
              {t('progress.estimate')}
            </Text>
          )}
        </Column>
        {note && (
          <Banner
            tone={status === 'rejected' ? 'danger' : 'info'}
            message={note}
          />
        )}
        {withdrawal.late && (
          <Banner tone="warning" icon="clock" message={t('progress.late')} />
        )}
        {calledOff && !withdrawal.reversed && (
          <Text color="secondary">
            {t('progress.stays')} {all && t('progress.plansBack')}
          </Text>
        )}
        {!calledOff && status !== 'returned' && (
          <WithdrawalSteps withdrawal={withdrawal} />
        )}
        {withdrawal.canCancel && (
          <TakeBackButton
            subject="withdrawal"
            send={() => cancelWithdrawal(withdrawalId)}
          />
        )}
      </Section>
    </Page>
  )
}
