import type { SaleOutcome, YearlySummary } from '@autoinvest/contract/tax'
import {
  costBasis,
  returnFigures,
  TAX_WORDS,
  taxAnswer,
  whyUntaxed,
} from '@autoinvest/contract/tax-words'
import type { Locale, Text } from '@autoinvest/contract/text'
import { parseShare } from '@autoinvest/core/money/amounts'

import { type Context, today } from '../../../context.ts'
import {
  type Column,
  figures,
  letter,
  table,
} from '../../../files/pdf/blocks.ts'
import type { Paper } from '../../../files/pdf/paper.ts'
import { show as showIn } from '../../../files/pdf/show.ts'
import type { Caller } from '../../../http/api.ts'

const WORDS = {
  ...TAX_WORDS,
  title: { cs: 'Roční přehled', en: 'Yearly summary' },
  answer: { cs: 'Pro daňové přiznání', en: 'For your tax return' },
  year: { cs: 'Rok', en: 'Year' },
  issued: { cs: 'Vystaveno', en: 'Issued on' },
  limit: { cs: 'Limit pro osvobození', en: 'Limit for the exemption' },
  soldOn: { cs: 'Prodáno', en: 'Sold on' },
  boughtOn: { cs: 'Koupeno', en: 'Bought on' },
  units: { cs: 'Kusy', en: 'Units' },
  byTime: { cs: 'osvobozeno', en: 'exempt' },
  amount: { cs: 'Částka', en: 'Amount' },
  share: { cs: 'Podíl', en: 'Share' },
} satisfies Record<string, Text>

function writeSummary(
  paper: Paper,
  summary: YearlySummary,
  locale: Locale
): void {
  const show = showIn(locale)
  const say = (word: keyof typeof WORDS): string => WORDS[word][locale]
  const figure = (word: keyof typeof WORDS, width = 88): Column => ({
    title: say(word),
    width,
    right: true,
  })
  const outcomeColumns = [figure('proceeds'), figure('cost'), figure('gain')]
  const outcome = ({
    proceedsCzk,
    costCzk,
    gainCzk,
  }: SaleOutcome): string[] => [
    show.money(proceedsCzk),
    show.money(costCzk),
    show.signed(gainCzk),
  ]

  paper.heading(say('answer'))
  paper.paragraph(taxAnswer(returnFigures(summary), locale), 'strong')
  if (summary.running) paper.paragraph(say('running'))
  figures(paper, [
    [say('taxable'), show.money(summary.taxableGainCzk)],
    [say('interest'), show.money(summary.interestCzk)],
    [say('costs'), show.money(summary.costs.total.amountCzk)],
  ])

  if (summary.interestCzk !== '0.00')
    paper.paragraph(say('interestGross'), 'quiet')

  paper.heading(say('sales'))
  figures(paper, [
    [say('proceeds'), show.money(summary.all.proceedsCzk)],
    [say('soldElsewhere'), show.money(summary.elsewhereCzk)],
    [say('limit'), show.money(summary.limitCzk)],
  ])
  paper.paragraph(
    `${whyUntaxed(summary, locale) ?? ''} ${say('elsewhere')}`.trim()
  )
  table(
    paper,
    [{ title: '' }, ...outcomeColumns],
    (['exempt', 'recent', 'all'] as const).map(part => ({
      cells: [say(part), ...outcome(summary[part])],
      strong: part === 'all',
    }))
  )

  const { costs } = summary
  paper.heading(say('costs'))
  table(
    paper,
    [{ title: '' }, figure('amount'), figure('share')],
    (['fee', 'funds', 'total'] as const).map(part => ({
      cells: [
        say(part),
        show.money(costs[part].amountCzk),
        show.percent(parseShare(costs[part].share)),
      ],
      strong: part === 'total',
    }))
  )
  paper.paragraph(
    `${say('fundsInside')} ${costBasis(show.money(costs.averageValueCzk), locale)}`,
    'quiet'
  )

  if (summary.lots.length > 0) {
    paper.heading(say('lots'))
    paper.paragraph(say('method'), 'quiet')
  }
  for (const [isin, lots] of Map.groupBy(summary.lots, lot => lot.isin)) {
    paper.makeRoom(60)
    paper.paragraph(`${paper.printable(lots[0]!.fundName)} · ${isin}`, 'strong')
    table(
      paper,
      [
        { title: say('soldOn'), width: 66 },
        { title: say('boughtOn') },
        figure('units', 100),
        ...outcomeColumns,
      ],
      lots.map(lot => ({
        cells: [
          show.day(lot.soldOn),
          [show.day(lot.boughtOn), lot.exempt ? say('byTime') : ''],
          show.decimal(lot.units),
          ...outcome(lot),
        ],
      }))
    )
  }
  paper.paragraph(say('notAdvice'), 'quiet')
}

/** Made anew on each request, as her sales elsewhere and corrections can change it. */
export async function summaryPdf(
  ctx: Context,
  { userId, locale }: Caller,
  summary: YearlySummary
): Promise<Buffer> {
  const { fullName, address, email } = await ctx.db
    .selectFrom('users')
    .leftJoin('kycProfiles', 'kycProfiles.userId', 'users.id')
    .select(['fullName', 'address', 'email'])
    .where('users.id', '=', userId)
    .executeTakeFirstOrThrow()
  return letter(
    {
      language: locale,
      title: `${WORDS.title[locale]} ${summary.year}`,
      dealer: ctx.config.dealer,
      client: { fullName: fullName ?? email, address: address ?? '' },
      madeAt: ctx.clock.now(),
      facts: [
        [WORDS.year[locale], String(summary.year)],
        [WORDS.issued[locale], showIn(locale).day(today(ctx))],
      ],
    },
    paper => writeSummary(paper, summary, locale)
  )
}
