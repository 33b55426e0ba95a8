import type { UnderWay } from '@autoinvest/contract/under-way'

import { api } from './client'

/** Silent, as the page around it says when the server is out of reach. */
export const getUnderWay = (): Promise<UnderWay> =>
  api.get('/under-way', undefined, { silent: true })

export const dismissNotice = (id: string): Promise<unknown> =>
  api.post(`/notices/${id}/dismiss`)
