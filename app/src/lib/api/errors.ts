import { isAxiosError } from 'axios'

import { i18n } from '@/lib/lang'

/** `refused` is a 4xx reply. The others are worth another try. */
export type Failure = 'refused' | 'server' | 'timeout' | 'offline'

export class ApiError extends Error {
  constructor(
    readonly failure: Failure,
    message: string,
    readonly status = 0,
    /** The whole reply, for fields such as `retryAt`. */
    readonly body: Record<string, unknown> = {}
  ) {
    super(message)
  }

  get code(): string | undefined {
    return typeof this.body.code === 'string' ? this.body.code : undefined
  }
}

export function asApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error
  if (!isAxiosError<Record<string, unknown> | undefined>(error)) throw error
  if (!error.response) {
    const failure = error.code === 'ETIMEDOUT' ? 'timeout' : 'offline'
    return new ApiError(failure, i18n.t(`trouble.${failure}`))
  }
  const { status, data } = error.response
  if (status >= 500) {
    return new ApiError('server', i18n.t('trouble.server'), status)
  }
  return typeof data?.message === 'string'
    ? new ApiError('refused', data.message, status, data)
    : new ApiError('refused', i18n.t('trouble.unexpected'), status)
}

/** A sentence that a saver may see, whatever was thrown. */
export const messageOf = (error: unknown): string =>
  error instanceof ApiError ? error.message : i18n.t('trouble.unexpected')

export const isWorthRetrying = (error: unknown): error is ApiError =>
  error instanceof ApiError && error.failure !== 'refused'
