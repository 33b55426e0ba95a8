import type { Page } from '@autoinvest/contract/common'
import type {
  DryRun,
  FundApproval,
  FundEdit,
  QuarantinedPrice,
  ModelDraft,
  ModelSlot,
  NewModel,
  PublishedModel,
  StaffFund,
} from '@autoinvest/contract/staff-market'

import type { Body } from './routes'
import { staffApi } from './staff'

const itemsOf = <Item>(page: Page<Item>): Item[] => page.items

export const getFunds = (): Promise<StaffFund[]> =>
  staffApi.get('/staff/funds').then(itemsOf)
export const getModels = (): Promise<ModelSlot[]> =>
  staffApi.get('/staff/models').then(itemsOf)
export const getQuarantined = (): Promise<QuarantinedPrice[]> =>
  staffApi.get('/staff/held-prices').then(itemsOf)

export const addStandardFunds = (): Promise<unknown> =>
  staffApi.post('/staff/funds/standard')

export const editFund = (isin: string, edit: FundEdit): Promise<unknown> =>
  staffApi.patch(`/staff/funds/${isin}`, edit)

export const setApproval = (
  isin: string,
  approval: FundApproval
): Promise<unknown> => staffApi.post(`/staff/funds/${isin}/approval`, approval)

export const expectSplit = (isin: string, date: string): Promise<unknown> =>
  staffApi.post(`/staff/funds/${isin}/expected-splits`, { date })

export const dryRunRange = (
  draft: ModelDraft,
  cursor: string | null,
  signal: AbortSignal
): Promise<DryRun> =>
  staffApi.post('/staff/models/dry-run', { ...draft, cursor }, { signal })

export const publishModel = (model: NewModel): Promise<PublishedModel> =>
  staffApi.post('/staff/models', model)

export const discardImported = ({
  family,
  riskLevel,
}: ModelSlot): Promise<unknown> =>
  staffApi.delete(`/staff/models/${family}/${riskLevel}/draft`)

export const decideOnPrice = (
  { code, date, close }: QuarantinedPrice,
  verdict: Body<`/staff/held-prices/${string}/${string}`>
): Promise<unknown> =>
  staffApi.post(`/staff/held-prices/${code}/${date}`, {
    ...verdict,
    seen: close,
  })
