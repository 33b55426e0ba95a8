import type { Page } from '@autoinvest/contract/common'
import type {
  ClientNotice,
  NoticePreferences,
} from '@autoinvest/contract/notices'

import { api } from './client'

export const getNotices = (cursor?: string): Promise<Page<ClientNotice>> =>
  api.get('/notices', { cursor })

export const getLatestNotices = (): Promise<Page<ClientNotice>> =>
  api.get('/notices', { limit: 10 }, { silent: true })

export const markNoticesRead = (throughId: string): Promise<void> =>
  api.post('/notices/read', { throughId }, { silent: true })

export const getNoticePreferences = (): Promise<NoticePreferences> =>
  api.get('/notices/preferences')

export const changeNoticePreferences = (
  change: Partial<NoticePreferences>
): Promise<NoticePreferences> => api.patch('/notices/preferences', change)
