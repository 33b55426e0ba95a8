import {
  useMutation,
  usePrefetchQuery,
  useSuspenseQuery,
} from '@tanstack/react-query'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { RecurringPlan } from '@autoinvest/contract/plans'

import { Banner, OfflineBanner } from '@/components/common/banner'
import { Button } from '@/components/common/button'
import { EmptyState } from '@/components/common/empty-state'
import { Page } from '@/components/common/page'
import { Section } from '@/components/common/section'
import { Sheet } from '@/components/common/sheet'
import { Text } from '@/components/common/text'
import { usePayee } from '@/hooks/data/use-payee'
import { useFormat } from '@/hooks/use-format'
import { useGo } from '@/hooks/use-go'
import { useOnline } from '@/hooks/use-online'
import { getPlan } from '@/lib/api/payments'
import { refreshAll } from '@/lib/queries/client'
import { paymentOptionsQuery, plansQuery } from '@/lib/queries/payments'
import { typedAmount } from '@/lib/utils/keypad'

import { BankOrder } from './bank-order'
import { Checkout } from './checkout'
import { ClosedGoal } from './closed-goal'
import { PlanForm } from './plan-form'
import { PlanSection } from './plan-section'

interface Props {
  goalId: string
  /** Starts a new plan with this amount. */
  amount?: string
  onSaved: () => void
}

export function RecurringBody({
  goalId,
  amount,
  onSaved,
}: Props): ReactElement {
  const { t } = useTranslation('money')
  const format = useFormat()
  const go = useGo()
  const online = useOnline()
  usePrefetchQuery(paymentOptionsQuery)
  const payee = usePayee(goalId)
  const { data: plans } = useSuspenseQuery(plansQuery(payee.id))
  const [editing, setEditing] = useState<RecurringPlan | 'new' | null>(
    amount || plans.length === 0 ? 'new' : null
  )
  const [settingUp, setSettingUp] = useState<RecurringPlan | null>(null)
  /** A cancelled plan leaves the list, but what is left to do must stay. */
  const [reminder, setReminder] = useState<string | null>(null)
  // A checkout's link lasts 30 minutes, so a fresh one is fetched.
  const cardLink = useMutation({ mutationFn: getPlan, onSuccess: setSettingUp })

  // Plans for all goals outlive their goals, and can still be cancelled.
  if (!payee.isOpen && plans.length === 0)
    return <ClosedGoal title={t('plan.title')} isAll={!payee.id} />

  if (editing) {
    const plan = editing === 'new' ? undefined : editing
    return (
      <PlanForm
        payee={payee}
        plan={plan}
        amount={typedAmount(plan?.amountCzk ?? amount ?? '')}
        onBack={plans.length > 0 ? () => setEditing(null) : go.back}
        onSaved={async saved => {
          onSaved()
          await refreshAll()
          setEditing(null)
          if (!plan || saved.account) setSettingUp(saved)
        }}
      />
    )
  }

  return (
    <Page
      title={t('plan.title')}
      refreshable
      footer={
        <Button
          label={t('plan.add')}
          icon="plus"
          variant={plans.length > 0 ? 'quiet' : 'primary'}
          needsNetwork
          onPress={() => setEditing('new')}
        />
      }
    >
      {(!online || reminder || plans.length === 0) && (
        <Section>
          <OfflineBanner />
          {reminder && <Banner tone="warning" message={reminder} />}
          {plans.length === 0 && (
            <EmptyState
              icon="repeat"
              title={t('plan.none')}
              hint={t('plan.noneHint')}
            />
          )}
        </Section>
      )}
      {plans.map(plan => (
        <PlanSection
          key={plan.id}
          plan={plan}
          onChanged={({ status, note }) =>
            status === 'cancelled' && setReminder(note)
          }
          onEdit={() => setEditing(plan)}
          onSetUp={() =>
            plan.account ? setSettingUp(plan) : cardLink.mutate(plan.id)
          }
        />
      ))}
      {settingUp?.checkoutUrl && (
        <Checkout
          url={settingUp.checkoutUrl}
          onClose={() => {
            setSettingUp(null)
            void refreshAll()
          }}
        />
      )}
      {settingUp?.account && settingUp.nextRunAt && (
        <Sheet
          visible
          title={t('plan.setUpTitle')}
          onClose={() => setSettingUp(null)}
        >
          <Text color="secondary">
            {t(`plan.setUp.${settingUp.frequency}`, {
              day: format.longDay(settingUp.nextRunAt),
            })}
          </Text>
          <BankOrder order={settingUp} standing />
        </Sheet>
      )}
    </Page>
  )
}
