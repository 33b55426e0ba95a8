import type { Health, Page } from '@autoinvest/contract/common'
import type {
  QueueSizes,
  StaffSession,
  StaffSignIn,
} from '@autoinvest/contract/staff'

import { saveFile } from '@/lib/device/files'
import { queryClient } from '@/lib/queries/client'

import { watched } from '@/lib/utils/watched'
import { createApi } from './create-api'
import { asApiError } from './errors'
import type { PathGiving } from './routes'

const QUIETLY = { anonymous: true, inline: true }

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

/** The console's API client. */
export const staffApi = createApi({
  token: () => session.get()?.accessToken ?? null,
  renew: resumeStaffSession,
  onEnded: () => setSession(null),
})

export const signInStaff = (body: StaffSignIn): Promise<void> =>
  staffApi.post('/staff/auth/login', body, QUIETLY).then(setSession)

export const enterSandboxConsole = (): Promise<void> =>
  staffApi.post('/sandbox/staff').then(setSession)

export const signOutStaff = (): Promise<void> =>
  staffApi.post('/staff/auth/logout').then(() => setSession(null))

export const getHealth = (): Promise<Health> => staffApi.get('/health')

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
