import type { Closure } from '@autoinvest/contract/closure'
import type { Page } from '@autoinvest/contract/common'
import type {
  Declaration,
  DeclarationForm,
} from '@autoinvest/contract/declarations'
import type { Details, DocumentForm } from '@autoinvest/contract/details'
import type { About, Acceptances } from '@autoinvest/contract/documents'
import type { Message, NewMessage } from '@autoinvest/contract/help'
import type { WaysIn } from '@autoinvest/contract/sign-ins'

import { api } from './client'

const EXPORT_TIMEOUT_MS = 120_000

export const getAbout = (): Promise<About> =>
  api.get('/about', undefined, { anonymous: true })

export const getAcceptances = (): Promise<Acceptances> =>
  api.get('/me/documents')

export const acceptDocuments = (documentIds: string[]): Promise<Acceptances> =>
  api.post('/me/documents', { documentIds })

export const getDetails = (): Promise<Details> => api.get('/me/details')

export const getDeclaration = (): Promise<{ declaration: Declaration }> =>
  api.get('/me/declaration')

export const saveDeclaration = (answers: DeclarationForm): Promise<unknown> =>
  api.put('/me/declaration', answers, { inline: true })

type Change<Body> = (body: Body, confirmation: string) => Promise<Details>

export const changeEmail: Change<{ email: string }> = (body, confirmation) =>
  api.put('/me/email', body, { confirmation, inline: true })

export const changePhone: Change<{ phone: string }> = (body, confirmation) =>
  api.put('/me/phone', body, { confirmation, inline: true })

export const changeAddress: Change<{ address: string }> = (
  body,
  confirmation
) => api.put('/me/address', body, { confirmation, inline: true })

export const changeDocument: Change<DocumentForm> = (body, confirmation) =>
  api.put('/me/document', body, { confirmation, inline: true })

export const verifyEmail = (body: { code: string }): Promise<Details> =>
  api.post('/me/email/verify', body, { inline: true })

export const cancelEmailChange = (): Promise<Details> =>
  api.delete('/me/email/change')

export const getWaysIn = (): Promise<WaysIn> => api.get('/auth/sign-ins')

export const endWayIn = (
  kind: 'sign-ins' | 'devices' | 'passkeys',
  id: string
): Promise<unknown> => api.delete(`/auth/${kind}/${id}`)

export const getMessages = (cursor?: string): Promise<Page<Message>> =>
  api.get('/messages', { cursor })

export const sendMessage = (
  body: NewMessage,
  idempotencyKey: string
): Promise<Message> =>
  api.post('/messages', body, { idempotencyKey, inline: true })

export const markMessagesRead = (throughId: string): Promise<unknown> =>
  api.post('/messages/read', { throughId }, { silent: true })

export const downloadMyData = (confirmation: string): Promise<ArrayBuffer> =>
  api.download('/me/export', undefined, {
    confirmation,
    timeout: EXPORT_TIMEOUT_MS,
  })

export const getClosure = (): Promise<Closure> => api.get('/me/closure')

/** The routes' types leave out replies of 202. */
export const closeAccount = (confirmation: string): Promise<Closure> =>
  api.post('/me/closure', {}, { confirmation }) as Promise<never>
