import type { ImportKind } from '@autoinvest/contract/import-kinds'
import type { ImportReport } from '@autoinvest/contract/imports'
import type {
  DuePayments,
  OpenWithdrawal,
  PaymentFile,
  PaymentFormat,
} from '@autoinvest/contract/payouts'
import type {
  QueuedTransfer,
  RelatedTransfers,
  SymbolOwner,
} from '@autoinvest/contract/transfers'

import type { Body } from './routes'
import { downloadFile, LONG_CALL, staffApi } from './staff'

const UPLOAD = {
  ...LONG_CALL,
  silent: true,
}

export const previewImport = (
  kind: ImportKind,
  bytes: ArrayBuffer
): Promise<ImportReport> =>
  staffApi.upload(`/staff/imports/${kind}/preview`, bytes, {}, UPLOAD)

export const applyImport = (
  kind: ImportKind,
  bytes: ArrayBuffer,
  ownAccount: boolean
): Promise<ImportReport> =>
  staffApi.upload(
    `/staff/imports/${kind}`,
    bytes,
    { ownAccount: String(ownAccount) },
    UPLOAD
  )

export const getRelated = (id: string): Promise<RelatedTransfers> =>
  staffApi.get(`/staff/transfers/${id}/related`)

export const getOwner = (
  id: string,
  variableSymbol: string
): Promise<SymbolOwner> =>
  staffApi.get(
    `/staff/transfers/${id}/owner`,
    { variableSymbol },
    { inline: true }
  )

export const decideTransfer = (
  id: string,
  decision: 'assign' | 'return' | 'book' | 'repay' | 'dismiss' | 'card-payout',
  body?: Body<`/staff/transfers/${string}/${typeof decision}`>
): Promise<void> => staffApi.post(`/staff/transfers/${id}/${decision}`, body)

export const closeDebt = (clientId: string, reason: string): Promise<void> =>
  staffApi.post(`/staff/clients/${clientId}/close-debt`, { reason })

export const decideWithdrawal = (
  id: string,
  decision: 'approve' | 'reject' | 'paid',
  body?: Body<`/staff/withdrawals/${string}/${typeof decision}`>
): Promise<void> => staffApi.post(`/staff/withdrawals/${id}/${decision}`, body)

export const getDuePayments = (): Promise<DuePayments> =>
  staffApi.get('/staff/payment-files/due')

export const makePaymentFile = (format: PaymentFormat): Promise<unknown> =>
  staffApi.post('/staff/payment-files', { format }, LONG_CALL)

/** Asks first, since an earlier file or a second download needs a colleague. */
export async function downloadPaymentFile(
  id: string,
  name: string
): Promise<void> {
  await staffApi.post(`/staff/payment-files/${id}/release`, {}, LONG_CALL)
  await downloadFile(`/staff/payment-files/${id}/content`, name)
}

export const markFilePaid = (id: string): Promise<void> =>
  staffApi.post(`/staff/payment-files/${id}/paid`, {}, LONG_CALL)

/** An item that has left its list is no failure to announce. */
const QUIETLY = { silent: true }

export const getTransfer = (id: string): Promise<QueuedTransfer> =>
  staffApi.get(`/staff/transfers/${id}`, {}, QUIETLY)

export const getWithdrawal = (id: string): Promise<OpenWithdrawal> =>
  staffApi.get(`/staff/withdrawals/${id}`, {}, QUIETLY)

export const getPaymentFile = (id: string): Promise<PaymentFile> =>
  staffApi.get(`/staff/payment-files/${id}`, {}, QUIETLY)

export const resendPayout = (id: string, reason: string): Promise<void> =>
  staffApi.post(`/staff/bounced-payouts/${id}/resend`, { reason })
