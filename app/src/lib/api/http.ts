import axios, { type AxiosInstance, isAxiosError } from 'axios'
import { Platform } from 'react-native'

import { currentLanguage } from '@/lib/lang'

import { SERVER_URL } from './address'

const TIMEOUT_MS = 15_000

export interface Credentials {
  token: () => Promise<string | null> | string | null
  /** A token to replace the one that got a 401, or null if there is none. */
  renew: (refused: string) => Promise<string | null>
  /** The server no longer accepts this sign-in. */
  onEnded: () => void
}

declare module 'axios' {
  interface AxiosRequestConfig {
    /** Sends no token, so a 401 is an answer and not an ended sign-in. */
    anonymous?: boolean
    /** The token that the call carries. */
    token?: string | null
    /** Set on the one retry that follows a refresh. */
    renewed?: boolean
  }
}

/** Signs each call. After a 401 it renews the token and tries once more. */
export function createHttp(credentials?: Credentials): AxiosInstance {
  const http = axios.create({
    baseURL: `${SERVER_URL}/api`,
    timeout: TIMEOUT_MS,
    // Spares each call a read of the page's cookies.
    withXSRFToken: false,
    transitional: { clarifyTimeoutError: true },
    headers: Platform.OS === 'web' ? { 'X-Client': 'web' } : {},
  })

  http.interceptors.request.use(async request => {
    request.token ??= request.anonymous ? null : await credentials?.token()
    request.headers.set('Accept-Language', currentLanguage())
    if (request.token)
      request.headers.setAuthorization(`Bearer ${request.token}`)
    return request
  })

  http.interceptors.response.use(undefined, async (error: unknown) => {
    const refused =
      isAxiosError(error) && error.status === 401 ? error.config : undefined
    if (!refused?.token || refused.renewed) throw error
    const token = await credentials?.renew(refused.token)
    if (!token) throw error
    return http.request({ ...refused, token, renewed: true })
  })

  return http
}
