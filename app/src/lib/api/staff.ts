import type { Health, Page } from '@autoinvest/contract/common'
import type {
  QueueSizes,
  StaffSession,
  StaffSignIn,
} from '@autoinvest/contract/staff'

import { saveFile } from '@/lib/device/files'
import { i18n } from '@/lib/lang'
import { queryClient, refreshAll } from '@/lib/queries/client'

import { watched } from '@/lib/utils/watched'
import { type Api, createApi } from './create-api'
import { ApiError, asApiError } from './errors'
import type { Body, PathGiving, Reply } from './routes'

const QUIETLY = { anonymous: true, inline: true }

/** A large file or payout takes far longer than an ordinary call may. */
export const LONG_CALL = { timeout: 300_000 }

/** In memory only. Its HttpOnly cookie brings it back after a reload. */
const session = watched<StaffSession | null>(null)

function setSession(next: StaffSession | null): void {
  if (session.get() && !next) queryClient.clear()
  session.set(next)
}

export const staffEmail = (): string | null => session.get()?.email ?? null

export const watchStaffSession = session.watch

/** Gives a fresh access token, or null if nobody is signed in. */
export async function resumeStaffSession(): Promise<string | null> {
  try {
    setSession(await staffApi.post('/staff/auth/refresh', {}, QUIETLY))
  } catch (error) {
    if (asApiError(error).status !== 401) throw error
    setSession(null)
  }
  return session.get()?.accessToken ?? null
}

const plainApi = createApi({
  token: () => session.get()?.accessToken ?? null,
  renew: resumeStaffSession,
  onEnded: () => setSession(null),
})

/** The proposal that the last action became, until its author has been told. */
export const justProposed = watched<string | null>(null)

export const waitsForColleague = (error: unknown): boolean =>
  error instanceof ApiError && error.status === 202

/** What waits for a colleague is thrown, so that no caller goes on as if it were done. */
function stopIfProposed<Write extends (...args: never[]) => Promise<unknown>>(
  write: Write
): Write {
  return (async (...args) => {
    const reply = await write(...args)
    const { proposalId } = (reply ?? {}) as { proposalId?: string }
    if (!proposalId) return reply
    justProposed.set(proposalId)
    void refreshAll()
    throw new ApiError(
      'refused',
      i18n.t('staffProposals:proposed.message'),
      202
    )
  }) as Write
}

/** The console's API client. */
export const staffApi: Api = {
  ...plainApi,
  post: stopIfProposed(plainApi.post),
  put: stopIfProposed(plainApi.put),
  delete: stopIfProposed(plainApi.delete),
}

export const signInStaff = (body: StaffSignIn): Promise<void> =>
  staffApi.post('/staff/auth/login', body, QUIETLY).then(setSession)

export const enterSandboxConsole = (
  member: Body<'/sandbox/staff'>
): Promise<void> => staffApi.post('/sandbox/staff', member).then(setSession)

export const signOutStaff = (): Promise<void> =>
  staffApi.post('/staff/auth/logout').then(() => setSession(null))

export const getHealth = (): Promise<Health> => staffApi.get('/health')

export const getPermissions = (): Promise<Reply<'/staff/permissions'>> =>
  staffApi.get('/staff/permissions', undefined, { silent: true })

export const getQueueSizes = (): Promise<QueueSizes> =>
  staffApi.get('/staff/queues', undefined, { silent: true })

/** A page of any list whose rows are `Item`s. */
export const getPage = <Item>(
  path: PathGiving<Page<Item>>,
  params: object
): Promise<Page<Item>> => staffApi.get(path as never, params as never)

/** Saves a file that needs the staff token. */
export async function downloadFile(
  path: string,
  name: string,
  params?: object
): Promise<void> {
  const bytes = await staffApi.download(path, params)
  await saveFile({ name, type: 'application/octet-stream', bytes })
}
