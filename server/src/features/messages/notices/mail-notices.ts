import type { Text } from '@autoinvest/contract/text'

import { type Context, inTransaction } from '../../../context.ts'
import { isAnyOf } from '../../../db/bulk.ts'
import { queueMail } from '../mail/outbox.ts'
import { linkOf, pathOf } from './links.ts'
import { wants } from './preferences.ts'
import { selectNotices } from './stored.ts'
import { wordNotice } from './wording.ts'

const BATCH = 100

const OPEN_THE_APP: Text = {
  cs: 'Podrobnosti a nastavení oznámení najdete v aplikaci:',
  en: 'The details and your notification settings are in the app:',
}

/** Puts one batch of new notices in the outbox, and says whether it found any. */
export async function mailNotices(outer: Context): Promise<boolean> {
  const waiting = await outer.db
    .selectFrom('notices')
    .select('id')
    .where('mailed', '=', false)
    .orderBy('id')
    .limit(1)
    .executeTakeFirst()
  if (!waiting) return false
  return inTransaction(outer, async ctx => {
    const notices = await selectNotices(ctx.db)
      .where('mailed', '=', false)
      .orderBy('notices.id')
      .limit(BATCH)
      .forUpdate('notices')
      .skipLocked()
      .execute()
    // A closed account has no address, and nobody to read its list.
    const unwanted = notices
      .filter(notice => notice.closedAt)
      .map(({ id }) => id)
    if (unwanted.length > 0)
      await ctx.db
        .deleteFrom('notices')
        .where(isAnyOf('id', unwanted))
        .execute()
    const mails = notices
      .filter(notice => !notice.closedAt)
      .filter(notice => wants(notice.noticePreferences, notice.kind, 'email'))
      .map(({ email, locale, ...notice }) => {
        const { title, text } = wordNotice(notice, locale)
        const footer = `${OPEN_THE_APP[locale]} ${ctx.config.publicUrl}${pathOf(linkOf(notice))}`
        return { to: email, subject: title, text: `${text}\n\n${footer}` }
      })
    await queueMail(ctx, mails)
    const ids = notices.map(notice => notice.id)
    await ctx.db
      .updateTable('notices')
      .set({ mailed: true })
      .where(isAnyOf('id', ids))
      .execute()
    return ids.length > 0
  })
}
