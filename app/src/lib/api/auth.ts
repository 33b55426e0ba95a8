import type {
  CodeCheck,
  CodeResend,
  Credentials,
  Device,
  PasswordChange,
  PasswordReset,
  Proof,
  ResetRequest,
  Tokens,
} from '@autoinvest/contract/auth'
import type { Registration } from '@autoinvest/contract/registration'

import { api } from './client'

const AS_GUEST = { anonymous: true, inline: true }

export const register = (body: Registration): Promise<void> =>
  api.post('/auth/register', body, AS_GUEST)

export const resendCode = (body: CodeResend): Promise<void> =>
  api.post('/auth/resend-code', body, { anonymous: true })

export const verifyCode = (body: CodeCheck): Promise<Tokens> =>
  api.post('/auth/verify-code', body, AS_GUEST)

export const logIn = (body: Credentials): Promise<Tokens> =>
  api.post('/auth/login', body, AS_GUEST)

export const askForResetLink = (body: ResetRequest): Promise<void> =>
  api.post('/auth/forgot-password', body, AS_GUEST)

export const resetPassword = (body: PasswordReset): Promise<void> =>
  api.post('/auth/reset-password', body, AS_GUEST)

export const changePassword = (body: PasswordChange): Promise<void> =>
  api.post('/auth/password', body, { inline: true })

export const earnConfirmation = (proof: Proof): Promise<string> =>
  api
    .post('/auth/confirm', proof, { inline: true })
    .then(reply => reply.confirmation)

export const enrolDevice = (confirmation: string): Promise<Device> =>
  api.post('/auth/devices', {}, { confirmation })

export const revokeDevice = (id: string): Promise<void> =>
  api.delete(`/auth/devices/${id}`, undefined, { silent: true })
