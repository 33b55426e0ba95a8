import { queryOptions } from '@tanstack/react-query'

import {
  getDip,
  getDipDocuments,
  getDipEnding,
  getDipOffer,
} from '@/lib/api/dip'

export const dipQuery = queryOptions({
  queryKey: ['dip'],
  queryFn: getDip,
})

export const dipOfferQuery = queryOptions({
  queryKey: ['dip-offer'],
  queryFn: getDipOffer,
})

export const dipEndingQuery = queryOptions({
  queryKey: ['dip-ending'],
  queryFn: getDipEnding,
  // She must not confirm figures from an earlier visit.
  refetchOnMount: 'always',
})

export const dipDocumentsQuery = queryOptions({
  queryKey: ['dip-documents'],
  queryFn: async () => (await getDipDocuments()).items,
})
