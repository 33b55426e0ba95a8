import type { Reconciliation } from '@autoinvest/contract/reconciliation'

import type { Body } from './routes'
import { staffApi } from './staff'

export const getReconciliation = (): Promise<Reconciliation> =>
  staffApi.get('/staff/reconciliation')

export const bookDifference = (
  booking: Body<'/staff/reconciliation/bookings'>
): Promise<unknown> => staffApi.post('/staff/reconciliation/bookings', booking)

export const signOffDay = (seen: string[], note?: string): Promise<void> =>
  staffApi.post('/staff/reconciliation/sign-offs', { seen, note })
