import type { WholeProposal } from '@autoinvest/contract/proposals'

import { LONG_CALL, staffApi } from './staff'

export const getProposal = (id: string): Promise<WholeProposal> =>
  staffApi.get(`/staff/proposals/${id}`)

export const approveProposal = (id: string): Promise<unknown> =>
  staffApi.post(`/staff/proposals/${id}/approve`, {}, LONG_CALL)

export const declineProposal = (id: string, reason: string): Promise<unknown> =>
  staffApi.post(`/staff/proposals/${id}/decline`, { reason })

export const withdrawProposal = (id: string): Promise<unknown> =>
  staffApi.post(`/staff/proposals/${id}/withdraw`)

export const playColleague = (id: string): Promise<void> =>
  staffApi.post(`/sandbox/proposals/${id}/approve`, {}, LONG_CALL)
