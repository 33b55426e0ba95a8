import type { FeeInformation } from '@autoinvest/contract/fees'
import type {
  AccountForm,
  BankAccount,
  IdentityForm,
} from '@autoinvest/contract/identity'
import type { Profile, ProfileChange } from '@autoinvest/contract/profile'

import { api } from './client'

export const getProfile = (): Promise<Profile> => api.get('/me')

export const changeProfile = (body: ProfileChange): Promise<Profile> =>
  api.patch('/me', body, { silent: true })

export const submitIdentity = (body: IdentityForm): Promise<Profile> =>
  api.post('/identity', body, { inline: true })

export const getBankAccount = (): Promise<BankAccount> =>
  api.get('/bank-account')

export const revealBankAccount = (confirmation: string): Promise<BankAccount> =>
  api.post('/bank-account/reveal', {}, { confirmation })

export const changeBankAccount = (
  body: AccountForm,
  confirmation: string
): Promise<BankAccount> =>
  api.put('/bank-account', body, { confirmation, inline: true })

export const cancelAccountChange = (): Promise<BankAccount> =>
  api.delete('/bank-account/change')

export const getFees = (): Promise<FeeInformation> => api.get('/fees')
