import { useMutation, useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { Goal } from '@autoinvest/contract/goals'
import type { NewMove } from '@autoinvest/contract/moves'

import { PreviewFrame } from '@/components/algorithm/preview-frame'
import { Amount } from '@/components/common/amount'
import { Banner, OfflineBanner } from '@/components/common/banner'
import { Button } from '@/components/common/button'
import { LeaveGuard } from '@/components/common/confirm-dialog'
import { Column } from '@/components/common/layout'
import { Page } from '@/components/common/page'
import { Section } from '@/components/common/section'
import { RowsSkeleton } from '@/components/common/skeleton'
import { Text } from '@/components/common/text'
import { useFormat } from '@/hooks/use-format'
import { useGo } from '@/hooks/use-go'
import { useIdempotencyKey } from '@/hooks/use-idempotency-key'
import { isWorthRetrying, messageOf } from '@/lib/api/errors'
import { createMove } from '@/lib/api/split'
import { haptics } from '@/lib/device/haptics'
import { refreshAll } from '@/lib/queries/client'
import { movePreviewQuery } from '@/lib/queries/split'
import { toast } from '@/lib/toast'

import { GoalShift } from './goal-shift'

interface Props {
  from: Goal
  to: Goal
  wanted: Pick<NewMove, 'amountCzk' | 'all'>
  onBack: () => void
}

export function MoveReview({ from, to, wanted, onBack }: Props): ReactElement {
  const { t } = useTranslation(['split', 'algorithm'])
  const format = useFormat()
  const go = useGo()
  const keys = useIdempotencyKey()
  const asked = { fromGoalId: from.id, toGoalId: to.id, ...wanted }
  const { mutate, isPending, isIdle, isSuccess } = useMutation({
    mutationFn: () => createMove(asked, { idempotencyKey: keys.keyFor(asked) }),
    onSuccess: ({ amountCzk }) => {
      haptics.success()
      toast.success(
        t('move.done', { amount: format.money(amountCzk), goal: to.name })
      )
      go.backTo('GoalDetail', { goalId: to.id })
    },
    onSettled: () => void refreshAll(),
  })
  // Once it is sent, a new preview would be of a second move.
  const query = useQuery({ ...movePreviewQuery(asked), enabled: isIdle })
  const { data: preview, error } = query

  return (
    <Page
      title={t('move.reviewTitle')}
      plain
      footer={
        <Button
          label={t('move.confirm')}
          disabled={!preview || !!error}
          needsNetwork
          busy={isPending || isSuccess}
          onPress={() => mutate()}
        />
      }
    >
      <Section>
        <OfflineBanner />
        {error && (
          <Banner tone="warning" message={messageOf(error)}>
            {isWorthRetrying(error) && (
              <Button
                label={t('algorithm:preview.retry')}
                variant="quiet"
                compact
                onPress={() => query.refetch()}
              />
            )}
          </Banner>
        )}
        {!error && !preview && <RowsSkeleton rows={3} />}
        {!error && preview && (
          <>
            <Column gap="xs" align="center">
              <Text variant="label" color="secondary">
                {t('move.youMove')}
              </Text>
              <Amount value={preview.amountCzk} variant="balance" />
            </Column>
            <GoalShift goal={from} label={t('move.from')} {...preview.from} />
            <GoalShift goal={to} label={t('move.to')} {...preview.to} />
            <Text color="secondary">
              {t(preview.trades ? 'move.inKind' : 'move.noTrades')}
            </Text>
            {preview.trades && (
              <PreviewFrame
                title={t('move.tradesTitle')}
                query={{ ...query, data: preview.trades }}
              >
                {() => <Text>{t('move.tradesWhy')}</Text>}
              </PreviewFrame>
            )}
          </>
        )}
      </Section>
      <LeaveGuard stepBack={isSuccess ? undefined : onBack} />
    </Page>
  )
}
