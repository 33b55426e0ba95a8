import type { Shown } from '@autoinvest/contract/proposals'
import type { NewModel, priceVerdict } from '@autoinvest/contract/staff-market'
import {
  type Price,
  priceText,
  shareText,
} from '@autoinvest/core/money/amounts'
import type * as z from 'zod'

import { type Context, today } from '../../../context.ts'
import { readCatalogue } from '../../market/models.ts'
import {
  type ModelDraft,
  newestVersion,
  scheduledFrom,
} from '../../market/publish.ts'
import { lockFunds } from '../../market/store.ts'
import type { Tick } from '../../market/ticks.ts'
import { fact } from '../proposals/facts.ts'
import { lockSuspect } from './quarantine.ts'

const VERDICTS = {
  confirm: {
    cs: 'Potvrdit zadrženou cenu nebo kurz',
    en: 'Confirm a quarantined close or rate',
  },
  correct: {
    cs: 'Opravit zadrženou cenu nebo kurz',
    en: 'Correct a quarantined close or rate',
  },
  split: { cs: 'Zapsat štěpení fondu', en: "Record a fund's split" },
}

export async function showVerdict(
  ctx: Context,
  place: Pick<Tick, 'code' | 'date'>,
  verdict: z.output<typeof priceVerdict>
): Promise<Shown> {
  const suspect = await lockSuspect(ctx, place, verdict.seen)
  const { name, date, close, previousDate, previousClose, currency } = suspect
  const priced = (price: Price) => ({ amount: priceText(price), currency })
  const used = verdict.action === 'correct' ? verdict.close : close
  const move = ((used - previousClose) * 1_000_000n) / previousClose
  return {
    title: VERDICTS[verdict.action],
    facts: [
      fact('Fond nebo měna', 'Fund or currency', name),
      fact('Den', 'Day', { day: date }),
      fact('Zadržená hodnota', 'Quarantined figure', priced(close)),
      ...(verdict.action === 'correct'
        ? [fact('Opravená hodnota', 'Corrected to', priced(used))]
        : []),
      ...(verdict.action === 'split'
        ? [
            fact(
              'Nové podíly za staré',
              'New units for old',
              `${verdict.newUnits} : ${verdict.oldUnits}`
            ),
          ]
        : []),
      fact('Srovnáváme se dnem', 'Compared with', { day: previousDate }),
      fact('Hodnota toho dne', "That day's figure", priced(previousClose)),
      fact('Změna', 'Move', { share: shareText(move) }),
    ],
  }
}

const FAMILY_NAMES = {
  classic: { cs: 'Klasické', en: 'Classic' },
  sustainable: { cs: 'Udržitelné', en: 'Sustainable' },
}

export async function showModel(
  ctx: Context,
  draft: ModelDraft,
  { validFrom }: Pick<NewModel, 'validFrom'>
): Promise<Shown> {
  await lockFunds(ctx.db)
  const catalogue = await readCatalogue(ctx.db)
  const newest = newestVersion(catalogue, draft)
  const before = newest?.weights ?? []
  const shareIn = (weights: ModelDraft['weights'], isin: string) => ({
    share: shareText(weights.find(line => line.isin === isin)?.weight ?? 0n),
  })
  const day = today(ctx)
  const calledOff = scheduledFrom(catalogue, draft, {
    day,
    validFrom: validFrom ?? day,
  })
  const isins = new Set([...draft.weights, ...before].map(line => line.isin))
  return {
    title: { cs: 'Zveřejnit model', en: 'Publish a model' },
    facts: [
      fact('Řada', 'Family', FAMILY_NAMES[draft.family]),
      fact('Riziko', 'Risk level', String(draft.riskLevel)),
      fact('Nová verze', 'New version', String((newest?.version ?? 0) + 1)),
      fact(
        'Platí od',
        'Starts on',
        validFrom ? { day: validFrom } : { cs: 'schválení', en: 'approval' }
      ),
      ...calledOff.map(({ version }) =>
        fact(
          'Zruší naplánovanou verzi',
          'Calls off the scheduled version',
          String(version)
        )
      ),
    ],
    items: [...isins].map(isin => ({
      title: catalogue.funds.get(isin)?.name ?? isin,
      facts: [
        fact('Dosud', 'Until now', shareIn(before, isin)),
        fact('Nově', 'From then on', shareIn(draft.weights, isin)),
      ],
    })),
  }
}
