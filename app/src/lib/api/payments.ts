import type { Page } from '@autoinvest/contract/common'
import type {
  NewPayment,
  Payment,
  PaymentOptions,
} from '@autoinvest/contract/payments'
import type {
  NewPlan,
  PlanChange,
  RecurringPlan,
} from '@autoinvest/contract/plans'

import { returnTo } from '@/lib/device/return-to'

import { api } from './client'
import type { CallOptions } from './create-api'

export const getPaymentOptions = (): Promise<PaymentOptions> =>
  api.get('/payment-options')

export const createPayment = (
  payment: NewPayment,
  options: CallOptions
): Promise<Payment> => api.post('/payments', { ...payment, returnTo }, options)

export const getPayment = (id: string): Promise<Payment> =>
  api.get(`/payments/${encodeURIComponent(id)}`, { returnTo }, { silent: true })

export const getPlans = (goalId?: string): Promise<Page<RecurringPlan>> =>
  api.get('/recurring-plans', { goalId })

export const getPlan = (id: string): Promise<RecurringPlan> =>
  api.get(`/recurring-plans/${id}`, { returnTo })

export const createPlan = (
  plan: NewPlan,
  options: CallOptions
): Promise<RecurringPlan> =>
  api.post('/recurring-plans', { ...plan, returnTo }, options)

export const changePlan = (
  id: string,
  change: PlanChange,
  options: CallOptions
): Promise<RecurringPlan> =>
  api.patch(`/recurring-plans/${id}`, change, options)

export const cancelBankOrder = (id: string): Promise<Payment> =>
  api.post(`/payments/${id}/cancel`)
