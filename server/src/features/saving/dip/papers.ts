import type { DipDocument } from '@autoinvest/contract/dip'
import { DIP_PAPERS, dipDocumentName } from '@autoinvest/contract/dip-words'
import type { Locale, Text } from '@autoinvest/contract/text'
import { yearOf } from '@autoinvest/core/calendar/days'
import {
  type Clawback,
  type Contributions,
  type DipYear,
  limitsIn,
} from '@autoinvest/core/dip/relief'
import { min } from '@autoinvest/core/money/decimal'
import { v7 as uuid } from 'uuid'

import { type Context, today } from '../../../context.ts'
import { figures, letter, table } from '../../../files/pdf/blocks.ts'
import type { Paper } from '../../../files/pdf/paper.ts'
import { type Show, show } from '../../../files/pdf/show.ts'
import { bankDetailsFor } from '../payments/bank-details.ts'
import { type Contract, unlockDayOf } from './contract.ts'
import { readLimits } from './history.ts'
import {
  employerLimit,
  mostDeductible,
  ownLimit,
  WORDS,
} from './paper-words.ts'

interface Pen extends Show {
  paper: Paper
  locale: Locale
  say: (word: keyof typeof WORDS) => string
}

/** In her own language, unless another is asked for. */
async function dipLetter(
  ctx: Context,
  { id, userId, openedOn }: Contract,
  { title, language }: { title: Text; language?: Locale },
  write: (pen: Pen) => void
): Promise<Buffer> {
  const client = await ctx.db
    .selectFrom('users')
    .innerJoin('kycProfiles', 'kycProfiles.userId', 'users.id')
    .select(['fullName', 'address', 'locale'])
    .where('users.id', '=', userId)
    .executeTakeFirstOrThrow()
  const locale = language ?? client.locale
  const say: Pen['say'] = word => WORDS[word][locale]
  const { day } = show(locale)
  return letter(
    {
      language: locale,
      title: title[locale],
      dealer: ctx.config.dealer,
      client,
      madeAt: ctx.clock.now(),
      facts: [
        // Not a symbol, which she might then pay with.
        [say('number'), `DIP-${id.slice(-10).toUpperCase()}`],
        [say('opened'), day(openedOn)],
        [say('issued'), day(today(ctx))],
      ],
    },
    paper => {
      paper.paragraph(say('product'), 'strong')
      write({ ...show(locale), paper, locale, say })
      paper.paragraph(say('notAdvice'), 'quiet')
    }
  )
}

/** Her contract's terms, or the page for her employer. Both are made anew on each request. */
export async function paperPdf(
  ctx: Context,
  contract: Contract,
  which: keyof typeof DIP_PAPERS,
  language: Locale
): Promise<Buffer> {
  const limits = limitsIn(await readLimits(ctx.db), yearOf(today(ctx)))
  const unlocksOn = (await unlockDayOf(ctx, contract))!
  const bank = bankDetailsFor(ctx.config.dealer, {
    variableSymbol: contract.employerSymbol,
  })
  const heading = { title: DIP_PAPERS[which], language }
  return dipLetter(ctx, contract, heading, ({ paper, say, day, money }) => {
    if (which === 'employer') {
      figures(paper, [
        [say('account'), bank.accountNumber],
        [say('symbol'), bank.variableSymbol],
      ])
      paper.paragraph(`IBAN ${bank.account}`)
      paper.paragraph(say('howToPay'), 'strong')
      paper.paragraph(say('onlyEmployer'))
    } else {
      figures(paper, [
        [say('opened'), day(contract.openedOn)],
        [say('unlocks'), day(unlocksOn)],
      ])
      paper.paragraph(ownLimit(money(limits.own), language))
    }
    paper.paragraph(employerLimit(money(limits.employer), language))
    paper.paragraph(say('lock'))
  })
}

async function store(
  ctx: Context,
  contract: Contract,
  {
    kind,
    year,
    own,
    employer,
  }: Pick<DipDocument, 'kind' | 'year'> & Contributions,
  write: (pen: Pen) => void
): Promise<string> {
  const id = uuid()
  const title = dipDocumentName({ kind, year })
  await ctx.db
    .insertInto('dipDocuments')
    .values({
      ...{ id, kind, year, own, employer },
      userId: contract.userId,
      dipId: contract.id,
      createdAt: ctx.clock.now(),
      file: await dipLetter(ctx, contract, { title }, write),
    })
    .execute()
  return id
}

/** It states only what we know for a fact, so what she deducts elsewhere is not on it. */
export function storeCertificate(
  ctx: Context,
  contract: Contract,
  kind: 'certificate' | 'correction',
  paid: DipYear
): Promise<string> {
  const { own, employer, limits } = paid
  return store(
    ctx,
    contract,
    { ...paid, kind },
    ({ paper, say, money, locale }) => {
      if (kind === 'correction') paper.paragraph(say('replaces'))
      figures(paper, [
        [say('year'), String(paid.year)],
        [say('own'), money(own)],
        [say('employer'), money(employer)],
      ])
      paper.paragraph(
        mostDeductible(money(min(own, limits.own)), locale),
        'strong'
      )
      paper.paragraph(ownLimit(money(limits.own), locale))
      paper.paragraph(say('counted'))
    }
  )
}

export function storeEnding(
  ctx: Context,
  contract: Contract,
  { years, deducted, employer, tax }: Clawback
): Promise<string> {
  const year = yearOf(today(ctx))
  const stated = { kind: 'ending', year, own: deducted, employer } as const
  return store(ctx, contract, stated, ({ paper, say, money }) => {
    paper.paragraph(say('ended'))
    figures(paper, [
      [say('deducted'), money(deducted)],
      [say('taxFree'), money(employer)],
      [say('tax'), money(tax)],
    ])
    if (years.length > 0)
      table(
        paper,
        [
          { title: say('year') },
          { title: say('deducted'), width: 150, right: true },
          { title: say('taxFree'), width: 150, right: true },
        ],
        years.map(each => ({
          cells: [
            String(each.year),
            money(each.deducted),
            money(each.employer),
          ],
        }))
      )
    paper.paragraph(say('endedNotes'))
  })
}
