import type { NewFundEvent } from '@autoinvest/contract/corrections'
import type { Shown } from '@autoinvest/contract/proposals'
import { addDays } from '@autoinvest/core/calendar/days'
import { PRICE_ONE, priceText } from '@autoinvest/core/money/amounts'
import { divideRounded, max, sumBy } from '@autoinvest/core/money/decimal'
import type { Fund } from '@autoinvest/core/portfolio/fund'
import type { FundEvent } from '@autoinvest/core/portfolio/fund-events'
import { isSuspect, SPLIT_MISS } from '@autoinvest/core/portfolio/ticks'
import { v7 as uuid } from 'uuid'

import { type Context, today } from '../../../context.ts'
import { invalidField, Problem } from '../../../problem.ts'
import {
  type DatedModel,
  modelsOn,
  readCatalogue,
} from '../../market/models.ts'
import {
  type ModelDraft,
  newestVersion,
  publishModels,
} from '../../market/publish.ts'
import { quotesOn } from '../../market/quotes.ts'
import { lockRunDays } from '../../market/run-market.ts'
import { lockFunds } from '../../market/store.ts'
import { type Tick, writeTicks } from '../../market/ticks.ts'
import { audit } from '../../people/staff/audit.ts'
import { NO_CLIENT } from '../../people/staff/touched.ts'
import { fact } from '../proposals/facts.ts'

/** It cannot be called off, so it is recorded once it is certain. */
const DAYS_AHEAD = 14

interface Plan {
  fund: Fund
  successor: Fund
  /** The models that hold the fund on its last day. */
  models: DatedModel[]
  /** For a new ISIN that has no close yet. */
  firstClose: Tick | null
}

async function checkDay(ctx: Context, { date }: NewFundEvent): Promise<void> {
  const wasRun = await lockRunDays(ctx.db)
  const day = today(ctx)
  if (date < day || wasRun(date) || date > addDays(day, DAYS_AHEAD))
    throw invalidField('date', {
      cs: `Zvolte den v příštích ${DAYS_AHEAD} dnech, jehož denní běh ještě nezačal. Co se stalo dřív, zapište k nejbližšímu takovému dni.`,
      en: `Choose a day within the next ${DAYS_AHEAD} whose run has not begun. Record an earlier event for the first such day.`,
    })
}

/** Refuses a figure that would change what a holding is worth. Gives a new ISIN's first close. */
async function checkWorth(
  ctx: Context,
  { ratio, close }: NewFundEvent,
  { fund, successor }: Pick<Plan, 'fund' | 'successor'>
): Promise<Tick | null> {
  const quotes = await quotesOn(ctx.db, today(ctx))
  const [old, next] = [quotes.get(fund.isin), quotes.get(successor.isin)]
  if (!old || (!next && (!ratio || successor.currency !== fund.currency)))
    throw invalidField(old ? 'into' : 'isin', {
      cs: 'Tento fond ještě nemá žádnou cenu. Nejdřív ji naimportujte.',
      en: 'This fund has no close yet. Import one first.',
    })
  if (!next)
    return {
      code: successor.isin,
      date: old.date,
      close: max(1n, divideRounded(old.close * PRICE_ONE, ratio!)),
      currency: successor.currency,
      quarantined: false,
      correctedFrom: null,
    }
  const fair = ratio ? (old.price * PRICE_ONE) / next.price : old.close
  if (!isSuspect(fair, ratio ?? close!, SPLIT_MISS)) return null
  throw invalidField(ratio ? 'ratio' : 'close', {
    cs: `Podle posledních cen má být tato hodnota kolem ${priceText(fair)}. Pokud je přesto správná, naimportujte nejdřív poslední cenu fondu.`,
    en: `By the latest closes this figure should be about ${priceText(fair)}. If it is right all the same, import the fund's last close first.`,
  })
}

async function modelsWith(
  { db }: Context,
  { isin, date }: NewFundEvent
): Promise<DatedModel[]> {
  const catalogue = await readCatalogue(db)
  const holds = (model: DatedModel): boolean =>
    model.weights.some(weight => weight.isin === isin)
  const models = modelsOn(catalogue, date).filter(holds)
  const clash = [...models, ...catalogue.versions.filter(holds)]
    .filter(model => models.includes(model) || model.validFrom > date)
    .map(model => newestVersion(catalogue, model)!)
    .find(newest => newest.validFrom > date)
  if (!clash) return models
  const name = `${clash.family} ${clash.riskLevel}`
  throw new Problem(409, 'model_scheduled', {
    cs: `Model ${name} má naplánovanou pozdější verzi. Nejdřív ji nahraďte verzí, která platí hned.`,
    en: `The model ${name} has a later version scheduled. First replace it with one that starts now.`,
  })
}

async function plan(ctx: Context, asked: NewFundEvent): Promise<Plan> {
  const funds = await lockFunds(ctx.db)
  await checkDay(ctx, asked)
  const ended = await ctx.db.selectFrom('fundEvents').select('isin').execute()
  const [fund, successor] = (['isin', 'into'] as const).map(field => {
    const found = funds.find(({ isin }) => isin === asked[field])
    if (found && !ended.some(({ isin }) => isin === found.isin)) return found
    throw invalidField(field, {
      cs: 'Tento fond není v seznamu fondů, nebo je jeho konec už zapsaný.',
      en: 'This fund is not in the list of funds, or its end is already recorded.',
    })
  }) as [Fund, Fund]
  if (successor === fund || !successor.approved)
    throw invalidField('into', {
      cs: 'Nástupcem musí být jiný, schválený fond.',
      en: 'Its successor must be another fund, and an approved one.',
    })
  return {
    fund,
    successor,
    firstClose: await checkWorth(ctx, asked, { fund, successor }),
    models: await modelsWith(ctx, asked),
  }
}

export async function showFundEvent(
  ctx: Context,
  asked: NewFundEvent
): Promise<Shown> {
  const { fund, successor, models } = await plan(ctx, asked)
  const { ratio, close, date, reason } = asked
  const changed = models.map(model => `${model.family} ${model.riskLevel}`)
  return {
    title: ratio
      ? { cs: 'Sloučení fondu nebo nový ISIN', en: 'Merge a fund' }
      : { cs: 'Zrušení fondu', en: 'Close a fund' },
    facts: [
      fact('Fond', 'Fund', `${fund.name}, ${fund.isin}`),
      fact('Nástupce', 'Successor', `${successor.name}, ${successor.isin}`),
      fact('Den', 'Day', { day: date }),
      ratio
        ? fact('Nových kusů za jeden', 'New units for each', priceText(ratio))
        : fact(
            'Výplata za kus',
            'Paid for a unit',
            `${priceText(close!)} ${fund.currency}`
          ),
      fact('Změní se modely', 'Models that change', changed.join(', ') || '0'),
      fact('Důvod', 'Reason', reason),
    ],
  }
}

function withSuccessor(
  { family, riskLevel, weights }: DatedModel,
  { isin: ended, into }: NewFundEvent
): ModelDraft {
  const lines = Map.groupBy(weights, ({ isin }) =>
    isin === ended ? into : isin
  )
  return {
    family,
    riskLevel,
    weights: [...lines].map(([isin, parts]) => ({
      isin,
      weight: sumBy(parts, part => part.weight),
    })),
  }
}

/** Publishes the models without the fund, and leaves the goals to its day's run. Gives its id. */
export async function recordFundEvent(
  ctx: Context,
  staffId: string,
  asked: NewFundEvent
): Promise<string> {
  const { isin, into, date, ratio, close, reason } = asked
  const { models, firstClose } = await plan(ctx, asked)
  if (firstClose) await writeTicks(ctx, [firstClose], 'replace')
  const drafts = models.map(model => withSuccessor(model, asked))
  const published = await publishModels(ctx, drafts, date)
  const event: FundEvent = ratio
    ? {
        kind: 'merger',
        isin,
        into,
        newUnits: Number(ratio),
        oldUnits: Number(PRICE_ONE),
        models: Object.fromEntries(
          models.map((model, at) => [model.id, published[at]!.id])
        ),
      }
    : { kind: 'closure', isin, into, close: priceText(close!) }
  const id = uuid()
  await ctx.db
    .insertInto('fundEvents')
    .values({ id, isin, date, event: JSON.stringify(event), reason })
    .execute()
  await audit(ctx, staffId, `fund.${event.kind}`, isin, NO_CLIENT, {
    into,
    date,
    ...(ratio
      ? { ratio: priceText(ratio) }
      : { paidPerUnit: priceText(close!) }),
    reason,
  })
  return id
}
