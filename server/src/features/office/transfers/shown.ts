import { ibanOf } from '@autoinvest/contract/account-number'
import type { Shown } from '@autoinvest/contract/proposals'
import type { Money } from '@autoinvest/core/money/amounts'

import type { Context } from '../../../context.ts'
import { notFound } from '../../../problem.ts'
import { fact, sum } from '../proposals/facts.ts'
import { openDebtOf } from './debts.ts'
import { findOriginals } from './originals.ts'
import { findOwner, readTransfer, type Transfer } from './queue.ts'
import { lockTransfers } from './receive.ts'

type Facts = Shown['facts']

/** Shows a transfer, and after it what `decide` adds. Null from `decide` asks no colleague. */
async function withTransfer(
  ctx: Context,
  id: string,
  decide: (transfer: Transfer) => Promise<Shown | null> | Shown | null
): Promise<Shown | null> {
  await lockTransfers(ctx)
  const transfer = await readTransfer(ctx, id)
  const decision = transfer.status === 'queued' && (await decide(transfer))
  if (!decision) return null
  const uploader = await ctx.db
    .selectFrom('uploadedTransfers')
    .innerJoin('staff', 'staff.id', 'staffId')
    .select('email')
    .where('transferId', '=', id)
    .executeTakeFirst()
  const { amount, currency, date, otherName, otherIban } = transfer
  const facts: Facts = [
    fact('Částka', 'Amount', sum(amount, currency)),
    fact('Dne', 'On', { day: date }),
    fact('Protistrana', 'Other party', otherName),
    fact('Její účet', 'Their account', otherIban ?? ''),
    fact('Variabilní symbol', 'Variable symbol', transfer.variableSymbol ?? ''),
    fact('Výpis nahrál(a)', 'Statement uploaded by', uploader?.email ?? ''),
    ...decision.facts,
  ]
  return { ...decision, facts: facts.filter(line => line.value !== '') }
}

async function readDebtor(
  ctx: Context,
  clientId: string
): Promise<{ iban: string; facts: Facts }> {
  const { fullName, iban } = await ctx.db
    .selectFrom('kycProfiles')
    .select(['fullName', 'iban'])
    .where('userId', '=', clientId)
    .executeTakeFirstOrThrow(notFound)
  const owed = sum(await openDebtOf(ctx, clientId))
  return {
    iban,
    facts: [fact('Klient', 'Client', fullName), fact('Dluží', 'Owes', owed)],
  }
}

export const showAssignment = (
  ctx: Context,
  id: string,
  symbol: string
): Promise<Shown | null> =>
  withTransfer(ctx, id, async transfer => {
    const owner = await findOwner(ctx, transfer, symbol)
    if (owner.fromVerifiedAccount) return null
    return {
      title: {
        cs: 'Přiřadit platbu někomu jinému než odesílateli',
        en: 'Assign a transfer to someone other than its sender',
      },
      facts: [
        fact('Dostane ji klient', 'Goes to the client', owner.clientName),
        fact('Symbol jeho cíle', "Her goal's symbol", symbol),
      ],
    }
  })

export const showRepayment = (
  ctx: Context,
  id: string,
  clientId: string
): Promise<Shown | null> =>
  withTransfer(ctx, id, async transfer => {
    const { iban, facts } = await readDebtor(ctx, clientId)
    if (iban === transfer.otherIban) return null
    const title = {
      cs: 'Splatit dluh platbou z cizího účtu',
      en: "Repay a debt with a transfer from someone else's account",
    }
    return { title, facts }
  })

/** A return to its sender's own account waits for the payment file's colleague instead. */
export const showReturn = (
  ctx: Context,
  id: string,
  typedIban: string = ''
): Promise<Shown | null> =>
  withTransfer(ctx, id, ({ reason }) =>
    reason === 'return_bounced'
      ? {
          title: {
            cs: 'Vrátit platbu na jiný účet',
            en: 'Return a transfer to another account',
          },
          facts: [
            fact(
              'Odejde na účet',
              'Goes to the account',
              ibanOf(typedIban) ?? ''
            ),
          ],
        }
      : null
  )

export const showDismissal = (
  ctx: Context,
  id: string,
  reason: string
): Promise<Shown | null> =>
  withTransfer(ctx, id, ({ kind }) => ({
    title:
      kind === 'credit'
        ? {
            cs: 'Vyřadit platbu: je duplicitní, nebo patří obchodníkovi',
            en: "Set a transfer aside: a duplicate, or the house's",
          }
        : {
            cs: 'Vyřadit storno: je duplicitní, nebo ho ponese obchodník',
            en: 'Set a reversal aside: a duplicate, or the house bears it',
          },
    facts: [fact('Důvod', 'Reason', reason)],
  }))

export const showCardPayout = (
  ctx: Context,
  id: string,
  charge: Money
): Promise<Shown | null> =>
  withTransfer(ctx, id, () => ({
    title: {
      cs: 'Zaúčtovat jako výplatu od zpracovatele karet',
      en: "Book as the card acquirer's payout",
    },
    facts: [fact('Jeho poplatek', 'Its charge', sum(charge))],
  }))

export const showBooking = (
  ctx: Context,
  id: string,
  originalId: string
): Promise<Shown | null> =>
  withTransfer(ctx, id, async transfer => {
    const [original] = await findOriginals(ctx, transfer, originalId)
    if (!original) return null
    return {
      title:
        transfer.kind === 'credit_reversal'
          ? {
              cs: 'Zaúčtovat storno a vzít vklad zpět',
              en: 'Book a reversal and take the deposit back',
            }
          : {
              cs: 'Zaúčtovat platbu, která se nám vrátila',
              en: 'Book a payment that came back',
            },
      facts: [
        fact('Původní platba patří', 'The original belongs to', original.name),
        fact('Původní platba ze dne', 'The original is dated', {
          day: original.date,
        }),
        fact('Její symbol', 'Its symbol', original.variableSymbol ?? ''),
      ],
    }
  })

export async function showDebtClosing(
  ctx: Context,
  clientId: string,
  reason: string
): Promise<Shown> {
  await lockTransfers(ctx)
  const { facts } = await readDebtor(ctx, clientId)
  return {
    title: {
      cs: 'Uzavřít dluh, který uhradil obchodník',
      en: 'Close a debt that the dealer has made good',
    },
    facts: [...facts, fact('Důvod', 'Reason', reason)],
  }
}
