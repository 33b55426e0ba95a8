import type { Page } from '@autoinvest/contract/common'
import type {
  Move,
  MoveOffer,
  MovePreview,
  NewMove,
} from '@autoinvest/contract/moves'
import type {
  NewSplit,
  Split,
  SuggestedSplit,
} from '@autoinvest/contract/split'

import { api } from './client'
import type { CallOptions } from './create-api'

export const getSplit = (): Promise<Split> => api.get('/split')

export const saveSplit = (
  split: NewSplit,
  options: CallOptions
): Promise<Split> => api.put('/split', split, options)

export const suggestSplit = (monthlyCzk: string): Promise<SuggestedSplit> =>
  api.get('/split/suggestion', { monthlyCzk })

export const createMove = (
  move: NewMove,
  options: CallOptions
): Promise<Move> => api.post('/moves', move, options)

export const previewMove = (move: NewMove): Promise<MovePreview> =>
  api.post('/moves/preview', move, { inline: true, silent: true })

export const getMoveOffers = (): Promise<Page<MoveOffer>> =>
  api.get('/moves/offers', undefined, { silent: true })
