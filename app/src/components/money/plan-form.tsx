import { useSuspenseQuery } from '@tanstack/react-query'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { paymentAmount } from '@autoinvest/contract/payments'
import {
  type NewPlan,
  PLAN_METHODS,
  type PlanMethod,
  type RecurringPlan,
} from '@autoinvest/contract/plans'
import { resumesOn, type Schedule } from '@autoinvest/core/calendar/schedule'

import { IdentityBanner } from '@/components/account/banners'
import { Banner, OfflineBanner } from '@/components/common/banner'
import { Button } from '@/components/common/button'
import { ChoiceRows } from '@/components/common/choices'
import { LeaveGuard } from '@/components/common/confirm-dialog'
import { Field } from '@/components/common/field'
import { Page } from '@/components/common/page'
import { Section } from '@/components/common/section'
import { Text } from '@/components/common/text'
import { SharedPlanNote } from '@/components/split/shared-plan-note'
import type { Payee } from '@/hooks/data/use-payee'
import { useConfirmedRequest } from '@/hooks/use-confirmed-request'
import { useFormat } from '@/hooks/use-format'
import { changePlan, createPlan } from '@/lib/api/payments'
import { paymentOptionsQuery } from '@/lib/queries/payments'
import { profileQuery } from '@/lib/queries/profile'

import { DepositAmount } from './deposit-amount'
import { ScheduleFields } from './schedule-fields'

const MID_MONTH: Schedule = { frequency: 'monthly', dayOfPeriod: 15 }

interface Props {
  payee: Payee
  /** The plan to change. Without one, the form starts a new plan. */
  plan?: RecurringPlan
  amount: string
  onSaved: (plan: RecurringPlan) => unknown
  onBack: () => void
}

/** Two steps: how much, then when and how. */
export function PlanForm({ payee, plan, ...form }: Props): ReactElement {
  const { t } = useTranslation(['money', 'common', 'split'])
  const format = useFormat()
  const { data: profile } = useSuspenseQuery(profileQuery)
  const { data: options } = useSuspenseQuery(paymentOptionsQuery)
  const [typed, setTyped] = useState(form.amount)
  const [schedule, setSchedule] = useState<Schedule>(plan ?? MID_MONTH)
  const [method, setMethod] = useState<PlanMethod>(
    plan?.method ?? 'standing_order'
  )
  const [amountGiven, setAmountGiven] = useState(false)
  const { send, busy } = useConfirmedRequest(
    (asked: NewPlan, call) =>
      plan ? changePlan(plan.id, asked, call) : createPlan(asked, call),
    form.onSaved
  )
  const { data: amount } = paymentAmount.safeParse(typed)
  const ready = amount !== undefined && profile.kycStatus === 'approved'
  const title = t(plan ? 'plan.changeTitle' : 'plan.title')

  if (!amountGiven || !ready) {
    const next = (): void => setAmountGiven(ready)
    return (
      <Page
        title={title}
        plain
        onBack={form.onBack}
        footer={
          <Button
            label={t('common:continue')}
            disabled={!ready}
            needsNetwork
            onPress={next}
          />
        }
      >
        <Section>
          <OfflineBanner />
          <IdentityBanner />
          {!plan && payee.id && <SharedPlanNote goalId={payee.id} />}
          <DepositAmount
            label={
              payee.name === null
                ? t('split:planAmount')
                : t('plan.amount', { goal: payee.name })
            }
            value={typed}
            onChange={setTyped}
            onSubmit={next}
          />
        </Section>
      </Page>
    )
  }

  const { frequency, dayOfPeriod } = schedule
  const asked = { goalId: payee.id, amountCzk: typed, frequency, dayOfPeriod }
  const summary = t(
    `plan.${plan?.status === 'paused' ? 'summaryPaused' : 'summary'}.${frequency}`,
    {
      amount: format.money(amount),
      day: format.longDay(
        resumesOn(schedule, options.today, plan?.lastRunOn ?? null)
      ),
    }
  )
  const methods = PLAN_METHODS.filter(
    offered => offered !== 'card' || options.methods.includes('card')
  )
  return (
    <Page
      title={title}
      plain
      footer={
        <>
          <Text variant="small" color="secondary" align="center">
            {summary}
          </Text>
          <Button
            label={t(plan ? 'common:save' : 'plan.start')}
            needsNetwork
            busy={busy}
            onPress={() => send({ ...asked, method }, summary)}
          />
        </>
      }
    >
      <Section>
        <OfflineBanner />
        <ScheduleFields value={schedule} onChange={setSchedule} />
        {plan?.method === 'standing_order' && (
          <Banner message={t('plan.changeAtBank')} />
        )}
        {!plan && (
          <Field label={t('howToPay')}>
            <ChoiceRows
              label={t('howToPay')}
              options={methods.map(value => ({
                value,
                icon: value === 'card' ? 'card' : 'bank',
                label: t(`method.${value}`),
                hint: t(`plan.methodHint.${value}`),
              }))}
              value={method}
              onChange={setMethod}
            />
          </Field>
        )}
      </Section>
      <LeaveGuard stepBack={() => setAmountGiven(false)} />
    </Page>
  )
}
