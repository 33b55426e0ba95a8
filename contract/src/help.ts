import * as z from 'zod'

import { id, instant, page } from './common.ts'
import { says } from './text.ts'

export const MAX_MESSAGE_LENGTH = 4000
export const MESSAGES_AN_HOUR = 10
export const COMPLAINT_DAYS = 30

const NO_TEXT = says({ cs: 'Napište zprávu.', en: 'Write a message.' })

const text = z
  .string(NO_TEXT)
  .overwrite(typed =>
    typed
      .replace(/\r\n?/g, '\n')
      .replace(/[^\P{Cc}\n\t]/gu, '')
      .trim()
  )
  .min(1, NO_TEXT)
  .max(
    MAX_MESSAGE_LENGTH,
    says({
      cs: `Zpráva smí mít nejvýše ${MAX_MESSAGE_LENGTH} znaků. Rozdělte ji prosím do dvou.`,
      en: `A message may have at most ${MAX_MESSAGE_LENGTH} characters. Please split it in two.`,
    })
  )

export const newMessage = z.object({ text, complaint: z.boolean().optional() })
export type NewMessage = z.infer<typeof newMessage>

export const message = z.object({
  id: z.string(),
  from: z.enum(['client', 'staff']),
  text: z.string(),
  createdAt: instant,
  /** A reply that she has not read, or her message that staff have not dealt with. */
  open: z.boolean(),
  complaint: z.object({ number: z.string(), dueOn: z.string() }).nullable(),
})
export type Message = z.infer<typeof message>

export const messagePage = page(message)

/** The newest message on screen, so that a later one is not passed over unseen. */
export const seenMessages = z.object({ throughId: id })

export const staffReply = seenMessages.extend({
  text,
  /** Without it, a complaint stays in the queue. */
  settlesComplaints: z.boolean().optional(),
})
export type StaffReply = z.infer<typeof staffReply>

/** `id` is the client's. */
export const waitingThread = z.object({
  id: z.string(),
  name: z.string(),
  since: instant,
  /** The earliest deadline of her open complaints. */
  complaintDueOn: z.string().nullable(),
})
export type WaitingThread = z.infer<typeof waitingThread>

export const staffThread = messagePage.extend({ name: z.string() })
