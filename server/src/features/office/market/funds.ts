import type {
  fundApproval,
  fundEdit,
  StaffFund,
} from '@autoinvest/contract/staff-market'
import { shareText } from '@autoinvest/core/money/amounts'
import { CATALOGUE } from '@autoinvest/core/portfolio/catalogue'
import type { Fund } from '@autoinvest/core/portfolio/fund'
import type * as z from 'zod'

import { type Context, inTransaction, today } from '../../../context.ts'
import { alreadyDecided, notFound } from '../../../problem.ts'
import { audit } from '../../people/staff/audit.ts'
import { NO_CLIENT } from '../../people/staff/touched.ts'
import { modelsOn, readCatalogue } from '../../market/models.ts'
import { quotesOn } from '../../market/quotes.ts'
import { lockFunds, storeFunds } from '../../market/store.ts'

export async function listFunds(ctx: Context): Promise<StaffFund[]> {
  const catalogue = await readCatalogue(ctx.db)
  const quotes = await quotesOn(ctx.db, today(ctx))
  const inModels = modelsOn(catalogue, '9999-12-31').flatMap(
    model => model.weights
  )
  const splits = await ctx.db
    .selectFrom('expectedSplits')
    .selectAll()
    .orderBy('date')
    .execute()
  const order = (fund: Fund): string =>
    `${fund.assetClass !== 'equity'} ${fund.assetClass} ${fund.exposure} ${fund.sustainable}`
  return [...catalogue.funds.values()]
    .sort((a, b) => order(a).localeCompare(order(b)))
    .map(fund => ({
      ...fund,
      ter: shareText(fund.ter),
      models: inModels.filter(({ isin }) => isin === fund.isin).length,
      lastCloseOn: quotes.get(fund.isin)?.date ?? null,
      splitExpectedOn:
        splits.find(
          ({ isin, date }) =>
            isin === fund.isin && date > (quotes.get(isin)?.date ?? '')
        )?.date ?? null,
    }))
}

async function lockFund({ db }: Context, isin: string): Promise<Fund> {
  const fund = (await lockFunds(db)).find(other => other.isin === isin)
  if (!fund) throw notFound()
  return fund
}

const stated = ({
  ticker,
  name,
  ter,
  exposure,
  sustainable,
}: Fund): object => ({
  ticker,
  name,
  ter: shareText(ter),
  exposure,
  sustainable,
})

export function editFund(
  outer: Context,
  staffId: string,
  isin: string,
  { terPercent, ...edit }: z.output<typeof fundEdit>
): Promise<void> {
  return inTransaction(outer, async ctx => {
    const before = await lockFund(ctx, isin)
    const after = { ...before, ...edit, ter: terPercent ?? before.ter }
    await storeFunds(ctx, [after])
    await audit(ctx, staffId, 'fund.edit', isin, NO_CLIENT, {
      before: stated(before),
      after: stated(after),
    })
  })
}

/** Goals stop buying a fund that loses approval, and sell it once their model has left it. */
export function setApproval(
  outer: Context,
  staffId: string,
  isin: string,
  { approved, reason }: z.output<typeof fundApproval>
): Promise<void> {
  return inTransaction(outer, async ctx => {
    const fund = await lockFund(ctx, isin)
    if (fund.approved === approved) {
      throw alreadyDecided({
        cs: 'O schválení tohoto fondu už takto někdo rozhodl.',
        en: "Someone has already made that decision on this fund's approval.",
      })
    }
    await storeFunds(ctx, [{ ...fund, approved }])
    await audit(
      ctx,
      staffId,
      approved ? 'fund.approve' : 'fund.unapprove',
      isin,
      NO_CLIENT,
      { reason }
    )
  })
}

/** Adds the built-in funds that are missing. Staff approve each one themselves. */
export function addStandardFunds(
  outer: Context,
  staffId: string
): Promise<void> {
  return inTransaction(outer, async ctx => {
    const known = new Set((await lockFunds(ctx.db)).map(fund => fund.isin))
    const missing = CATALOGUE.filter(fund => !known.has(fund.isin))
    await storeFunds(
      ctx,
      missing.map(fund => ({ ...fund, approved: false }))
    )
    await audit(ctx, staffId, 'fund.add', 'catalogue', NO_CLIENT, {
      isins: missing.map(fund => fund.isin),
    })
  })
}
