import axios, { type AxiosRequestConfig, type Method } from 'axios'
import { Platform } from 'react-native'

import { currentLanguage } from '@/lib/lang'
import { retryFailedQueries } from '@/lib/queries/client'
import { toast } from '@/lib/toast'

import { SERVER_URL } from './address'
import { type ApiError, asApiError } from './errors'

const TIMEOUT_MS = 15_000

export interface CallOptions extends Pick<
  AxiosRequestConfig,
  'headers' | 'responseType' | 'signal' | 'timeout'
> {
  /** No toast for a 4xx reply, because the caller shows it in place. */
  inline?: boolean
  /** No toast at all, for polling and other background calls. */
  silent?: boolean
  /** Sends no token, so a 401 is an answer and not an ended sign-in. */
  anonymous?: boolean
  idempotencyKey?: string
  confirmation?: string
}

type Read = <Reply>(
  path: string,
  params?: object,
  options?: CallOptions
) => Promise<Reply>
type Write = <Reply = void>(
  path: string,
  body?: unknown,
  options?: CallOptions
) => Promise<Reply>

/** Paths start after `/api`. Calls give the reply or throw an `ApiError`. */
export interface Api {
  get: Read
  post: Write
  put: Write
  patch: Write
  delete: Write
}

export interface Credentials {
  token: () => Promise<string | null> | string | null
  /** A token to replace the one that got a 401, or null if there is none. */
  renew?: (refused: string) => Promise<string | null>
  /** The server no longer accepts this sign-in. */
  onEnded: () => void
}

function announce(error: ApiError, method: Method, options: CallOptions): void {
  if (options.silent || options.signal?.aborted) return
  if (error.failure === 'refused') {
    if (!options.inline) toast.failure(error.message)
  } else if (method !== 'get') {
    toast.failure(error.message)
  } else if (error.failure !== 'offline') {
    // A screen that is offline says so itself.
    toast.failure(error.message, { onRetry: retryFailedQueries })
  }
}

export function createApi(credentials?: Credentials): Api {
  const http = axios.create({
    baseURL: `${SERVER_URL}/api`,
    timeout: TIMEOUT_MS,
    // Spares each call a read of the page's cookies.
    withXSRFToken: false,
    transitional: { clarifyTimeoutError: true },
    headers: Platform.OS === 'web' ? { 'X-Client': 'web' } : {},
  })
  http.interceptors.response.use(undefined, error => {
    throw asApiError(error)
  })

  async function call<Reply>(
    request: AxiosRequestConfig & { method: Method },
    options: CallOptions = {}
  ): Promise<Reply> {
    const { inline, silent, anonymous, idempotencyKey, confirmation, ...rest } =
      options
    const send = async (token?: string | null): Promise<Reply> => {
      const reply = await http.request<Reply>({
        ...request,
        ...rest,
        headers: {
          'Accept-Language': currentLanguage(),
          Authorization: token ? `Bearer ${token}` : undefined,
          'Idempotency-Key': idempotencyKey,
          'X-Confirmation': confirmation,
          ...rest.headers,
        },
      })
      return reply.data
    }

    let token: string | null | undefined
    try {
      token = anonymous ? null : await credentials?.token()
      return await send(token).catch(async (error: ApiError) => {
        const renewed =
          token && error.status === 401 && (await credentials?.renew?.(token))
        if (!renewed) throw error
        return send(renewed)
      })
    } catch (thrown) {
      const error = asApiError(thrown)
      if (error.status === 401 && token !== null) credentials?.onEnded()
      else announce(error, request.method, options)
      throw error
    }
  }

  const write =
    (method: Method): Write =>
    (url, data, options) =>
      call(
        { method, url, data: method === 'delete' ? data : (data ?? {}) },
        options
      )

  return {
    get: (url, params, options) =>
      call({ method: 'get', url, params }, options),
    post: write('post'),
    put: write('put'),
    patch: write('patch'),
    delete: write('delete'),
  }
}
