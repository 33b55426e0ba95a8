import type { Locale, Text } from '@autoinvest/contract/text'
import { type Money, parseMoney } from '@autoinvest/core/money/amounts'
import { min, sumBy } from '@autoinvest/core/money/decimal'
import { showMoney } from '@autoinvest/core/money/display'
import {
  explainRebalance,
  type Glossary,
} from '@autoinvest/core/portfolio/explain'
import type { Reason } from '@autoinvest/core/portfolio/movement'

import { show } from '../../../files/pdf/show.ts'
import type { Catalogue } from '../../market/models.ts'
import { bankNote } from '../../saving/withdrawals/bank-note.ts'
import { forcedNote } from '../../saving/withdrawals/forced-note.ts'
import { whyLess } from '../../saving/withdrawals/list.ts'
import { explainFee, explainInterest } from './explain-accruals.ts'
import {
  carriedNote,
  explainClosure,
  explainCorrection,
  explainMerger,
  FOR_CORRECTION,
} from './explain-funds.ts'
import {
  explainMove,
  type GoalNamer,
  partOfPayment,
  whereItWent,
} from './explain-shared.ts'
import type { MovementRow, OrderRow } from './rows.ts'

type ReasonOf<Type> = Extract<Reason, { type: Type }>

export const METHODS: Record<NonNullable<MovementRow['method']>, Text> = {
  card: { cs: 'kartou', en: 'by card' },
  bank_order: { cs: 'převodem', en: 'by bank transfer' },
  pay_later: { cs: 'odloženou platbou', en: 'by pay-later' },
  standing_order: { cs: 'trvalým příkazem', en: 'by standing order' },
  employer: { cs: 'od zaměstnavatele', en: 'from your employer' },
}

const DEPOSIT_OUTCOMES = {
  cash: {
    cs: 'Zůstaly v cíli v korunách.',
    en: 'It stayed in the goal in plain crowns.',
  },
  invested: {
    cs: 'Rozdělili jsme je do fondů podle složení tohoto cíle.',
    en: "We spread it over the funds by this goal's mix.",
  },
  investing: {
    cs: 'Už se počítají do hodnoty cíle a fondy koupíme při nejbližším uzavření burzy.',
    en: "It already counts in the goal's value, and we will buy funds with it at the next closing prices.",
  },
} satisfies Record<string, Text>

/** What became of a deposit. Whatever bought no funds stayed in crowns. */
function outcomeOf(
  { stage, amount }: MovementRow,
  invested: Money,
  to: Locale
): string {
  const isDone = stage === 'done'
  if (invested === 0n) return DEPOSIT_OUTCOMES.cash[to]
  if (invested === amount)
    return DEPOSIT_OUTCOMES[isDone ? 'invested' : 'investing'][to]
  const [funds, kept] = [
    showMoney(invested, to),
    showMoney(amount - invested, to),
  ]
  const told: Text = isDone
    ? {
        cs: `Za ${funds} jsme koupili fondy a ${kept} jsme nechali stranou v korunách.`,
        en: `We bought ${funds} of funds and kept ${kept} in plain crowns.`,
      }
    : {
        cs: `Už se počítají do hodnoty cíle. Za ${funds} koupíme fondy při nejbližším uzavření burzy a ${kept} necháme stranou v korunách.`,
        en: `It already counts in the goal's value. We will buy ${funds} of funds at the next closing prices and keep ${kept} in plain crowns.`,
      }
  return told[to]
}

function deposit(
  row: MovementRow,
  { parts, whole }: ReasonOf<'deposit'>,
  invested: Money,
  nameOf: GoalNamer
): Text {
  const { stage, method, paymentStatus } = row
  if (stage === 'checkout')
    return {
      cs: 'Tato platba ještě není dokončená nebo potvrzená. Do té doby ji do hodnoty cíle nepočítáme.',
      en: 'We are waiting for the provider to confirm this payment. Until then it counts nowhere.',
    }
  if (stage === 'failed' && paymentStatus === 'refunded')
    return {
      cs: 'Platba dorazila až po časovém limitu, a tak jsme ji vrátili. Nic jsme za ni nekoupili.',
      en: 'This payment arrived after its time had run out, so we sent it back. We bought nothing with it.',
    }
  if (stage === 'failed')
    return {
      cs: 'Platba neproběhla, takže jsme nic nekoupili a do součtů ji nepočítáme. Pokud by peníze přesto dorazily, vrátíme je.',
      en: 'This payment did not go through, so we bought nothing and it counts nowhere. Should the money still arrive, we will send it back.',
    }
  const how = (to: Locale): string => {
    if (whole)
      return ` ${{ cs: 'jako', en: 'as' }[to]} ${partOfPayment(whole, to)}`
    return method ? ` ${METHODS[method][to]}` : ''
  }
  const outcome = (to: Locale): string =>
    parts ? whereItWent(parts, nameOf, to) : outcomeOf(row, invested, to)
  return {
    cs: `Peníze k nám dorazily${how('cs')}. ${outcome('cs')}`,
    en: `Your money arrived${how('en')}. ${outcome('en')}`,
  }
}

function withdrawal(
  row: MovementRow,
  reason: ReasonOf<'withdrawal'>,
  to: Locale
): string {
  if (reason.forced)
    return forcedNote(reason.forced, row.stage === 'cancelled', to)
  const asked = showMoney(parseMoney(reason.asked), to)
  const request = reason.all
    ? {
        cs: 'Požádali jste o výběr všech peněz z cíle.',
        en: 'You asked to take everything out of this goal.',
      }
    : {
        cs: `Požádali jste o výběr ${asked}.`,
        en: `You asked to take out ${asked}.`,
      }
  const outcomes: Partial<Record<MovementRow['stage'], Text>> = {
    trading: row.tradeOn
      ? {
          cs: 'Prodáváme fondy a peníze pak pošleme na váš ověřený účet.',
          en: 'We are selling funds, and will then send the money to your verified account.',
        }
      : {
          cs: 'Peníze připravujeme a pak je pošleme na váš ověřený účet.',
          en: 'We are getting the money ready, and will then send it to your verified account.',
        },
    ready: {
      cs: 'Peníze jsou připravené a pošleme je na váš ověřený účet.',
      en: 'The money is ready, and we will send it to your verified account.',
    },
    done: {
      cs: 'Peníze jsme poslali na váš ověřený účet.',
      en: 'We sent the money to your verified account.',
    },
    cancelled:
      row.withdrawalStatus === 'cancelled'
        ? {
            cs: 'Pak jste výběr zrušili, a tak peníze zůstaly v cíli.',
            en: 'You then cancelled it, so the money stayed in the goal.',
          }
        : {
            cs: 'Výběr jsme museli zamítnout. Peníze zůstaly v cíli a jsou dál investované.',
            en: 'We had to reject it. The money stayed in the goal and remains invested.',
          },
  }
  const note =
    row.stage === 'trading'
      ? null
      : (row.rejection ?? whyLess(row.amount, reason)?.[to])
  const outcome =
    bankNote(row.withdrawalStatus, row.amount, reason, to) ??
    outcomes[row.stage]?.[to]
  const cause = reason.ofCorrection ? FOR_CORRECTION : request
  return [cause[to], outcome, note].filter(Boolean).join(' ')
}

function reversal(
  { stage, amount }: MovementRow,
  reason: ReasonOf<'reversal'>,
  debt: Money,
  to: Locale
): string {
  const asked = parseMoney(reason.asked)
  const deposit = showMoney(parseMoney(reason.deposit ?? reason.asked), to)
  const part = showMoney(asked, to)
  const cause = (
    reason.deposit
      ? {
          cs: `Banka vzala zpět vklad ${deposit}. Na tento cíl z toho připadá ${part}.`,
          en: `The bank took back a deposit of ${deposit}. This goal's part of it is ${part}.`,
        }
      : {
          cs: `Banka vzala zpět vklad ${deposit}, a tak ho odečítáme z tohoto cíle.`,
          en: `The bank took back a deposit of ${deposit}, so it comes out of the goal.`,
        }
  )[to]
  if (stage !== 'done' || amount === asked) return cause
  if (debt === 0n)
    return {
      cs: `${cause} V cíli tolik nebylo, ale rozdíl už je vyrovnaný.`,
      en: `${cause} The goal did not hold that much, and the rest has been settled.`,
    }[to]
  const owed = showMoney(min(asked - amount, debt), to)
  return {
    cs: `${cause} V cíli tolik nebylo, a proto zbývá doplatit ${owed}.`,
    en: `${cause} The goal did not hold that much, so ${owed} is still owed.`,
  }[to]
}

function split(
  reason: ReasonOf<'split'>,
  { funds }: Glossary,
  to: Locale
): string {
  const fund = funds.get(reason.isin)?.name ?? reason.isin
  const [before, after] = [reason.unitsBefore, reason.unitsAfter].map(
    show(to).decimal
  )
  return {
    cs: `Fond ${fund} změnil velikost svých kusů. Měli jste jich ${before}, teď jich máte ${after} a dohromady mají stejnou hodnotu.`,
    en: `${fund} changed the size of its units. Your ${before} units became ${after}, worth the same as before.`,
  }[to]
}

/** Why a movement happened, in plain words. `debt` is what its client owes now. */
export function explain(
  row: MovementRow,
  orders: readonly OrderRow[],
  glossary: Catalogue,
  to: Locale,
  debt: Money,
  nameOf: GoalNamer
): string {
  const { reason, stage, amount } = row
  switch (reason.type) {
    case 'deposit':
      return deposit(
        row,
        reason,
        sumBy(orders, order => order.amount),
        nameOf
      )[to]
    case 'withdrawal':
      return withdrawal(row, reason, to)
    case 'move':
      return explainMove(amount, reason, nameOf, to)
    case 'fee':
      return explainFee(reason)[to] + carriedNote(reason, to)
    case 'interest':
      return explainInterest(reason)[to]
    case 'reversal':
      return reversal(row, reason, debt, to)
    case 'split':
      return split(reason, glossary, to)
    case 'merger':
      return explainMerger(reason, glossary, to)
    case 'closure':
      return explainClosure(reason, amount, glossary, to)
    case 'correction':
      return explainCorrection(reason, glossary, to)
    case 'rebalance': {
      const status = stage === 'checkout' ? 'trading' : stage
      return explainRebalance({ reason, status, amount, orders }, glossary, to)
        .text
    }
  }
}
