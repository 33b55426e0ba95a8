import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import styled from 'styled-components/native'

import {
  FAILURES_TO_PAUSE,
  type RecurringPlan,
} from '@autoinvest/contract/plans'

import { Amount, Pill } from '@/components/common/amount'
import { Banner } from '@/components/common/banner'
import { Button } from '@/components/common/button'
import { ConfirmDialog } from '@/components/common/confirm-dialog'
import { Column, Row } from '@/components/common/layout'
import { DetailRow } from '@/components/common/rows'
import { Section } from '@/components/common/section'
import { SharingButton } from '@/components/common/sharing-button'
import { Text } from '@/components/common/text'
import { useConfirmedRequest } from '@/hooks/use-confirmed-request'
import { useFormat } from '@/hooks/use-format'
import { changePlan } from '@/lib/api/payments'

import type { Weekday } from './schedule-fields'

interface Props {
  plan: RecurringPlan
  onChanged: (plan: RecurringPlan) => unknown
  onEdit: () => void
  /** Opens the card's checkout, or the details of the standing order. */
  onSetUp: () => void
}

export function PlanSection({ plan, ...on }: Props): ReactElement {
  const { t } = useTranslation('money')
  const format = useFormat()
  const [cancelling, setCancelling] = useState(false)
  const { send, busy } = useConfirmedRequest(
    (status: RecurringPlan['status'], call) =>
      changePlan(plan.id, { status }, call),
    on.onChanged
  )
  const turn = (status: RecurringPlan['status']): Promise<void> =>
    send(status, t(`plan.purpose.${status}`))
  const { dayOfPeriod: day, method, failedCharges } = plan
  const active = plan.status === 'active'
  const byCard = method === 'card'
  const cardLabel = t(plan.cardSaved ? 'plan.changeCard' : 'plan.addCard')
  const action = {
    variant: 'quiet',
    needsNetwork: true,
    disabled: busy,
  } as const

  return (
    <Section>
      <Row align="flex-start" justify="space-between" wrap>
        <Terms>
          <Amount value={plan.amountCzk} variant="title" level={2} />
          <Text color="secondary">
            {plan.frequency === 'weekly'
              ? t(`everyWeekday.${day as Weekday}`)
              : t('plan.everyMonth', { day })}
          </Text>
        </Terms>
        <Pill
          label={t(active ? 'plan.active' : 'plan.paused')}
          tone={active ? 'success' : 'warning'}
        />
      </Row>
      <Column gap="none">
        <DetailRow label={t('plan.paidBy')} value={t(`method.${method}`)} />
        {plan.nextRunAt && (
          <DetailRow
            label={t('plan.next')}
            value={format.longDay(plan.nextRunAt)}
          />
        )}
      </Column>
      {plan.note && <Banner tone="warning" message={plan.note} />}
      {failedCharges > 0 && (
        <Banner
          tone="warning"
          message={t(
            failedCharges >= FAILURES_TO_PAUSE
              ? 'plan.pausedByFailures'
              : 'plan.lastFailed'
          )}
        />
      )}
      {byCard && !plan.cardSaved && <Banner message={t('plan.noCard')} />}
      <Column gap="sm">
        {(byCard || active) && (
          <Button
            {...action}
            label={byCard ? cardLabel : t('plan.details')}
            icon={byCard ? 'card' : 'qr-code'}
            variant={byCard && !plan.cardSaved ? 'primary' : 'quiet'}
            needsNetwork={byCard}
            onPress={on.onSetUp}
          />
        )}
        <Row gap="sm" wrap>
          <SharingButton
            {...action}
            label={t(active ? 'plan.pause' : 'plan.resume')}
            icon={active ? 'pause' : 'play'}
            onPress={() => turn(active ? 'paused' : 'active')}
          />
          <SharingButton
            {...action}
            label={t('plan.change')}
            icon="edit"
            onPress={on.onEdit}
          />
        </Row>
        <Button
          {...action}
          label={t('plan.cancel')}
          variant="dangerLink"
          onPress={() => setCancelling(true)}
        />
      </Column>
      <ConfirmDialog
        visible={cancelling}
        title={t('plan.cancelTitle')}
        message={t(`plan.cancelHint.${method}`)}
        confirmLabel={t('plan.cancelConfirm')}
        cancelLabel={t('plan.keep')}
        danger
        onClose={() => setCancelling(false)}
        onConfirm={() => {
          setCancelling(false)
          return turn('cancelled')
        }}
      />
    </Section>
  )
}

const Terms = styled.View`
  flex-shrink: 1;
`
