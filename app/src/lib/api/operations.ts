import type { StatedAssumptions } from '@autoinvest/contract/assumptions'
import type { House } from '@autoinvest/contract/broker'
import type {
  Custody,
  TradingSettings,
  WorkingDay,
} from '@autoinvest/contract/operations'
import type { DipSettings, NewDipLimits } from '@autoinvest/contract/dip'

import { staffApi } from './staff'

export const getWorkingDay = (): Promise<WorkingDay> =>
  staffApi.get('/staff/today')

export const getHouse = (): Promise<House> => staffApi.get('/staff/house')

export const getCustody = (): Promise<Custody> => staffApi.get('/staff/custody')

export const setHalted = (halted: boolean, reason: string): Promise<unknown> =>
  staffApi.put('/staff/halt', { halted, reason })

export const getTradingSettings = (): Promise<TradingSettings> =>
  staffApi.get('/staff/settings')

export const scheduleFee = (fee: {
  validFrom: string
  rate: string
}): Promise<unknown> => staffApi.post('/staff/settings/fee-rates', fee)

export const cancelFee = (validFrom: string): Promise<unknown> =>
  staffApi.delete(`/staff/settings/fee-rates/${validFrom}`)

export const scheduleInterest = (interest: {
  validFrom: string
  rate: string
}): Promise<unknown> =>
  staffApi.post('/staff/settings/interest-rates', interest)

export const cancelInterest = (validFrom: string): Promise<unknown> =>
  staffApi.delete(`/staff/settings/interest-rates/${validFrom}`)

export const saveDrift = (drift: {
  driftThreshold: string
}): Promise<unknown> => staffApi.put('/staff/settings/drift', drift)

export const saveAssumptions = (stated: StatedAssumptions): Promise<unknown> =>
  staffApi.put('/staff/settings/assumptions', stated)

export const getDipSettings = (): Promise<DipSettings> =>
  staffApi.get('/staff/dip')

export const offerDip = (offered: boolean): Promise<DipSettings> =>
  staffApi.put('/staff/dip', { offered })

export const saveDipLimits = (limits: NewDipLimits): Promise<DipSettings> =>
  staffApi.put('/staff/dip/limits', limits)
