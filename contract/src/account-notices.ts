/** The notices about a client's account itself, with where each leads. All are always mailed. */
export const ACCOUNT_NOTICES = {
  new_document: 'documents',
  contact_changed: 'details',
  details_approved: 'details',
  details_rejected: 'details',
  document_expiring: 'details',
  email_change_planned: 'details',
  message_reply: 'messages',
  complaint_received: 'messages',
  closure_started: 'closure',
  closure_called_off: 'closure',
} as const

export type AccountNotice = keyof typeof ACCOUNT_NOTICES

export const ACCOUNT_NOTICE_KINDS = Object.keys(
  ACCOUNT_NOTICES
) as AccountNotice[]

export const forAccountNotices = <T>(
  valueOf: (kind: AccountNotice) => T
): Record<AccountNotice, T> =>
  Object.fromEntries(
    ACCOUNT_NOTICE_KINDS.map(kind => [kind, valueOf(kind)])
  ) as Record<AccountNotice, T>
