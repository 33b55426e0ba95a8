import type {
  Correction,
  CorrectionDryRun,
  RecordedFundEvent,
} from '@autoinvest/contract/corrections'

import type { Body } from './routes'
import { staffApi } from './staff'

export type TypedCorrection = Body<'/staff/corrections/dry-run'>
export type TypedFundEvent = Body<'/staff/fund-events'>

export const getCorrections = (): Promise<{ items: Correction[] }> =>
  staffApi.get('/staff/corrections')

export const tryCorrection = (
  typed: TypedCorrection
): Promise<CorrectionDryRun> =>
  staffApi.post('/staff/corrections/dry-run', typed)

export const makeCorrection = (typed: TypedCorrection): Promise<unknown> =>
  staffApi.post('/staff/corrections', typed)

export const getFundEvents = (): Promise<{ items: RecordedFundEvent[] }> =>
  staffApi.get('/staff/fund-events')

export const recordFundEvent = (typed: TypedFundEvent): Promise<unknown> =>
  staffApi.post('/staff/fund-events', typed)
