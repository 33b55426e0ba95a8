import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query'

import {
  getAbout,
  getAcceptances,
  getClosure,
  getDeclaration,
  getDetails,
  getMessages,
  getWaysIn,
} from '@/lib/api/own-account'

/** Staff and her other devices change these, so each visit reads them anew. */
const fresh = <Data>(name: string, queryFn: () => Promise<Data>) =>
  queryOptions({ queryKey: [name], queryFn, refetchOnMount: 'always' })

export const aboutQuery = fresh('about', getAbout)
export const acceptancesQuery = fresh('acceptances', getAcceptances)
export const detailsQuery = fresh('details', getDetails)
export const declarationQuery = fresh('declaration', getDeclaration)
export const waysInQuery = fresh('ways-in', getWaysIn)
export const closureQuery = fresh('closure', getClosure)

export const messagesQuery = infiniteQueryOptions({
  queryKey: ['messages'],
  queryFn: ({ pageParam }) => getMessages(pageParam),
  initialPageParam: undefined as string | undefined,
  getNextPageParam: page => page.nextCursor,
  refetchOnMount: 'always',
})
