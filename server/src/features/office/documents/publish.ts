import {
  AGREEMENTS,
  DOCUMENT_NOTICE_DAYS,
  type DocumentShelf,
  type DocumentUpload,
} from '@autoinvest/contract/documents'
import { addDays } from '@autoinvest/core/calendar/days'
import { sql } from 'kysely'
import { v7 as uuid } from 'uuid'

import { type Context, forget, today } from '../../../context.ts'
import { show } from '../../../files/pdf/show.ts'
import { invalidField, Problem } from '../../../problem.ts'
import { liveMarket } from '../../market/live.ts'
import { notifyAll } from '../../messages/notices/notify.ts'
import { isAgreement, readShelf } from '../../people/documents/shelf.ts'
import { audit } from '../../people/staff/audit.ts'
import { NO_CLIENT } from '../../people/staff/touched.ts'

/** Readers allow a kilobyte of other bytes at either end. */
const isWholePdf = (file: Buffer): boolean =>
  file.subarray(0, 1024).includes('%PDF-') &&
  file.subarray(-1024).includes('%%EOF')

async function fundOf(
  ctx: Context,
  upload: DocumentUpload
): Promise<string | null> {
  if (isAgreement(upload)) return null
  const { isin = '' } = upload
  if ((await liveMarket(ctx)).funds.has(isin)) return isin
  throw invalidField('isin', {
    cs: 'Vyberte fond z katalogu.',
    en: 'Choose a fund of the catalogue.',
  })
}

/** In a transaction. It takes the place of a version that is not in force yet. */
export async function publishDocument(
  ctx: Context,
  staffId: string,
  upload: DocumentUpload,
  file: Buffer
): Promise<void> {
  if (!isWholePdf(file))
    throw new Problem(422, 'bad_file', {
      cs: 'Tento soubor není PDF, nebo není celý.',
      en: 'This file is not a PDF, or is not whole.',
    })
  const { kind } = upload
  const isin = await fundOf(ctx, upload)
  await sql`lock table documents in share row exclusive mode`.execute(ctx.db)
  const earlier = await ctx.db
    .selectFrom('documents')
    .select(['id', 'version', 'validFrom'])
    .where('kind', '=', kind)
    .where('isin', 'is not distinct from', isin)
    .orderBy('version', 'desc')
    .execute()
  const day = today(ctx)
  const needsNotice = !isin && earlier.some(old => old.validFrom <= day)
  const earliest = addDays(day, needsNotice ? DOCUMENT_NOTICE_DAYS : 0)
  const { validFrom = earliest } = upload
  if (validFrom < earliest)
    throw invalidField('validFrom', {
      cs: `Tato verze může platit nejdřív od ${show('cs').day(earliest)}.`,
      en: `This version can apply from ${show('en').day(earliest)} at the earliest.`,
    })
  const [latest] = earlier
  if (latest && latest.validFrom > day)
    await ctx.db.deleteFrom('documents').where('id', '=', latest.id).execute()
  const version = (latest?.version ?? 0) + 1
  const made = { id: uuid(), kind, isin, version, validFrom }
  await ctx.db
    .insertInto('documents')
    .values({ ...made, file })
    .execute()
  if (!isin) await notifyAll(ctx, { kind: 'new_document', day: validFrom })
  await audit(ctx, staffId, 'document.published', isin ?? kind, NO_CLIENT, {
    version,
    validFrom,
  })
  forget(ctx)
}

/** All versions, and what a dealer must still supply. */
export async function reviewShelf(ctx: Context): Promise<DocumentShelf> {
  const documents = await readShelf(ctx)
  const { funds } = await liveMarket(ctx)
  const { licence, email } = ctx.config.dealer
  const supplied = new Set(
    documents
      .filter(({ status }) => status === 'in_force')
      .map(({ isin, kind }) => isin ?? kind)
  )
  return {
    documents,
    missing: [
      ...AGREEMENTS.map(kind => ({ kind, isin: null, fundName: null })),
      ...[...funds.values()]
        .filter(fund => fund.approved)
        .map(({ isin, name }) => ({
          kind: 'key_information' as const,
          isin,
          fundName: name,
        })),
    ].filter(({ isin, kind }) => !supplied.has(isin ?? kind)),
    missingSettings: [
      ...(licence ? [] : ['DEALER_LICENCE']),
      ...(email ? [] : ['DEALER_EMAIL']),
    ],
  }
}
