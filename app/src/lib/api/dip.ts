import type { Page } from '@autoinvest/contract/common'
import type {
  Dip,
  DipDocument,
  DipEnding,
  DipOffer,
} from '@autoinvest/contract/dip'

import { api } from './client'

export const getDip = (): Promise<Dip> => api.get('/dip')

export const getDipOffer = (): Promise<DipOffer> => api.get('/dip/offer')

export const getDipEnding = (): Promise<DipEnding> =>
  api.get('/dip/ending', undefined, { inline: true })

export const getDipDocuments = (): Promise<Page<DipDocument>> =>
  api.get('/dip/documents')

export const saveDeductedElsewhere = (
  year: number,
  amountCzk: string
): Promise<unknown> => api.put(`/dip/elsewhere/${String(year)}`, { amountCzk })

export const pickEmployerGoal = (goalId: string): Promise<unknown> =>
  api.put('/dip/employer', { goalId })
