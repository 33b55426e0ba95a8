import { type AxiosRequestConfig, isAxiosError, type Method } from 'axios'

import { retryFailedQueries } from '@/lib/queries/client'
import { toast } from '@/lib/toast'

import { type ApiError, asApiError } from './errors'
import { createHttp, type Credentials } from './http'
import type { Body, Known, Query, Reply, Verb } from './routes'

export interface CallOptions extends Pick<
  AxiosRequestConfig,
  'anonymous' | 'headers' | 'signal' | 'timeout'
> {
  /** No toast for a 4xx reply, because the caller shows it in place. */
  inline?: boolean
  /** No toast at all, for polling and other background calls. */
  silent?: boolean
  idempotencyKey?: string
  confirmation?: string
}

type Write<V extends Verb> = <Path extends string>(
  path: Known<V, Path>,
  body?: Body<Path, V>,
  options?: CallOptions
) => Promise<Reply<Path, V>>

/** Paths start after `/api`. Calls give the reply or throw an `ApiError`. */
export interface Api {
  get: <Path extends string>(
    path: Known<'get', Path>,
    params?: Query<Path>,
    options?: CallOptions
  ) => Promise<Reply<Path>>
  post: Write<'post'>
  put: Write<'put'>
  patch: Write<'patch'>
  delete: Write<'delete'>
  /** Reads a file. Its path is not checked, since replies give such paths too. */
  download: (
    path: string,
    params?: object,
    options?: CallOptions
  ) => Promise<ArrayBuffer>
  /** Posts a file as it is. */
  upload: <Path extends string>(
    path: Known<'post', Path>,
    bytes: ArrayBuffer,
    params?: Query<Path, 'post'>,
    options?: CallOptions
  ) => Promise<Reply<Path, 'post'>>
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
  const http = createHttp(credentials)

  async function call<Data>(
    request: AxiosRequestConfig & { method: Method },
    options: CallOptions = {}
  ): Promise<Data> {
    const { inline, silent, idempotencyKey, confirmation, ...rest } = options
    const headers = {
      'Idempotency-Key': idempotencyKey,
      'X-Confirmation': confirmation,
      ...request.headers,
      ...rest.headers,
    }
    try {
      return (await http.request<Data>({ ...request, ...rest, headers })).data
    } catch (thrown) {
      const error = asApiError(thrown)
      const unsigned = isAxiosError(thrown) && !thrown.config?.token
      if (error.status === 401 && !unsigned) credentials?.onEnded()
      else announce(error, request.method, options)
      throw error
    }
  }

  const write =
    <V extends Verb>(method: V): Write<V> =>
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
    download: (url, params, options) =>
      call(
        { method: 'get', url, params, responseType: 'arraybuffer' },
        options
      ),
    upload: (url, data, params, options) => {
      const headers = { 'Content-Type': 'application/octet-stream' }
      return call({ method: 'post', url, data, params, headers }, options)
    },
  }
}
