import { createTransport, type Transporter } from 'nodemailer'

import { type Config, isLoopback } from '../../../config.ts'

const TIMEOUT_MS = 20_000

/** It connects only when there is something to send. */
export function openSmtp({
  smtpUrl,
  from,
}: NonNullable<Config['mail']>): Transporter {
  const url = new URL(smtpUrl)
  // In the address, whose options would override ours.
  if (!isLoopback(url)) url.searchParams.set('requireTLS', 'true')
  return createTransport(
    {
      url: url.href,
      pool: true,
      connectionTimeout: TIMEOUT_MS,
      greetingTimeout: TIMEOUT_MS,
      socketTimeout: TIMEOUT_MS,
    },
    { from }
  )
}

export interface SmtpFailure extends Error {
  code?: string
  command?: string
  response?: string
  responseCode?: number
}

/** RFC 3463: no such mailbox or domain, a malformed address, moved, takes no mail, or disabled. */
const DEAD_MAILBOX = /^5\d\d[ -]#?5\.(1\.([1236]|10)|2\.1)\b/

/** A bare 550 does not count: servers also answer it when they refuse to relay. */
export const blamesMailbox = ({
  command,
  response = '',
}: SmtpFailure): boolean => command === 'RCPT TO' && DEAD_MAILBOX.test(response)
