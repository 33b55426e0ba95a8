import type {
  UseQueryOptions,
  UseSuspenseQueryOptions,
} from '@tanstack/react-query'

import type {
  MoveOffer,
  MovePreview,
  NewMove,
} from '@autoinvest/contract/moves'
import type { Split } from '@autoinvest/contract/split'

import { getMoveOffers, getSplit, previewMove } from '@/lib/api/split'

export const splitQuery: UseSuspenseQueryOptions<Split> = {
  queryKey: ['split'],
  queryFn: getSplit,
}

export const movePreviewQuery = (
  move: NewMove
): UseQueryOptions<MovePreview> => ({
  queryKey: ['move-preview', move],
  queryFn: () => previewMove(move),
  // An earlier preview of the same amount may be of other balances.
  gcTime: 0,
})

export const moveOffersQuery: UseQueryOptions<MoveOffer[]> = {
  queryKey: ['move-offers'],
  queryFn: async () => (await getMoveOffers()).items,
}
