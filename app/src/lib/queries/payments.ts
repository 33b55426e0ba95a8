import type { UseSuspenseQueryOptions } from '@tanstack/react-query'

import type { Payment, PaymentOptions } from '@autoinvest/contract/payments'
import type { RecurringPlan } from '@autoinvest/contract/plans'

import { getPayment, getPaymentOptions, getPlans } from '@/lib/api/payments'

const CHECKOUT_POLL_MS = 2000
const BANK_POLL_MS = 10_000

export const isWaiting = ({ status }: Payment): boolean =>
  status === 'created' || status === 'pending'

export const paymentOptionsQuery: UseSuspenseQueryOptions<PaymentOptions> = {
  queryKey: ['payment-options'],
  queryFn: getPaymentOptions,
}

/** Polls until the payment has a result. The server gives one in 30 minutes. */
export const paymentQuery = (id: string): UseSuspenseQueryOptions<Payment> => ({
  queryKey: ['payments', id],
  queryFn: () => getPayment(id),
  refetchInterval: ({ state: { data } }) => {
    if (data && !isWaiting(data)) return false
    return data?.method === 'bank_order' ? BANK_POLL_MS : CHECKOUT_POLL_MS
  },
})

/** A goal's plans or, with null, those for all goals. */
export const plansQuery = (
  goalId: string | null
): UseSuspenseQueryOptions<RecurringPlan[]> => ({
  queryKey: ['plans', goalId],
  queryFn: async () =>
    (await getPlans(goalId ?? undefined)).items.filter(
      plan => goalId !== null || plan.goalId === null
    ),
})
