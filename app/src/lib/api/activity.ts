import type {
  ActivityFilter,
  ActivityOverview,
  ActivityTotals,
  MonthsQuery,
  Transaction,
  TransactionDetail,
} from '@autoinvest/contract/activity'
import type { Page } from '@autoinvest/contract/common'
import type { YearlySummary } from '@autoinvest/contract/tax'
import type { Locale } from '@autoinvest/contract/text'

import { api } from './client'

/** The first page is small so that it shows at once; later ones keep ahead of a fast scroll. */
const [FIRST_PAGE, LATER_PAGE] = [50, 200]
const FILE = { timeout: 120_000 }

export const getTransactions = (
  filter: ActivityFilter,
  cursor: string | undefined
): Promise<Page<Transaction>> =>
  api.get(
    '/transactions',
    { ...filter, cursor, limit: cursor ? LATER_PAGE : FIRST_PAGE },
    { inline: true }
  )

export const getTotals = (filter: ActivityFilter): Promise<ActivityTotals> =>
  api.get('/transactions/totals', filter, { silent: true })

export const getOverview = (
  query: Partial<MonthsQuery>
): Promise<ActivityOverview> =>
  api.get('/transactions/months', query, { inline: true })

export const getTransaction = (id: string): Promise<TransactionDetail> =>
  api.get(`/transactions/${encodeURIComponent(id)}`, undefined, {
    inline: true,
  })

export const getYearlySummary = (year: string): Promise<YearlySummary> =>
  api.get(`/yearly-summaries/${encodeURIComponent(year)}`, undefined, {
    inline: true,
  })

export const setSalesElsewhere = (
  year: number,
  amountCzk: string
): Promise<unknown> =>
  api.put(
    `/yearly-summaries/${String(year)}/sales-elsewhere`,
    { amountCzk },
    { inline: true }
  )

export const getCsv = (
  filter: ActivityFilter,
  language: Locale
): Promise<ArrayBuffer> =>
  api.download('/transactions/export.csv', { ...filter, language }, FILE)

export const getFile = (fileUrl: string): Promise<ArrayBuffer> =>
  api.download(fileUrl.replace(/^\/api/, ''), undefined, FILE)
