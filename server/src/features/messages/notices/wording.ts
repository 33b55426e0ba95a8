import { type AlertKind, isAlert } from '@autoinvest/contract/alerts'
import type { NoticeKind } from '@autoinvest/contract/notices'
import type { Locale } from '@autoinvest/contract/text'
import { parseMoney, parseShare } from '@autoinvest/core/money/amounts'
import { showMoney } from '@autoinvest/core/money/display'

import { show } from '../../../files/pdf/show.ts'
import { ACCOUNT_WORDING } from './account-wording.ts'
import { wordAlert } from './alert-wording.ts'
import { BANK_WORDING } from './bank-wording.ts'
import { CORRECTION_WORDING } from './correction-wording.ts'
import { DIP_WORDING } from './dip-wording.ts'
import { FOR_ALL_GOALS, SPLIT_WORDING } from './split-wording.ts'

interface Parts {
  amount: string
  day: string
  goal: string
  month: string
  year: string
  percent: string
  rate: string
  reason: string
  reference: string
  maskedIban: string
}

type Wording = (parts: Parts) => Record<Locale, [title: string, text: string]>

const WORDING: Record<Exclude<NoticeKind, AlertKind>, Wording> = {
  ...ACCOUNT_WORDING,
  ...BANK_WORDING,
  ...CORRECTION_WORDING,
  ...DIP_WORDING,
  ...SPLIT_WORDING,
  deposit_received: ({ amount, goal }) => ({
    cs: [
      'Vklad dorazil',
      `Na cíl „${goal}“ jsme připsali ${amount}. Nemusíte už nic dělat.`,
    ],
    en: [
      'Your deposit has arrived',
      `We have added ${amount} to “${goal}”, and will take it from here.`,
    ],
  }),
  payment_failed: ({ amount, goal }) => ({
    cs: [
      'Platba neproběhla',
      `Platba ${amount} na cíl „${goal}“ neproběhla, takže jsme nic neinvestovali. Můžete to zkusit znovu.`,
    ],
    en: [
      'A payment did not go through',
      `The payment of ${amount} to “${goal}” did not go through, so nothing was invested. You can try again.`,
    ],
  }),
  standing_order_missed: ({ amount, goal }) => ({
    cs: [
      'Peníze z trvalého příkazu nechodí',
      `Na cíl „${goal}“ nepřišly poslední dvě platby po ${amount}, a tak s tímto příkazem v odhadu už nepočítáme. Zkontrolujte ho prosím ve své bance.`,
    ],
    en: [
      'Your standing order has stopped arriving',
      `The last two payments of ${amount} to “${goal}” have not arrived, so the estimate no longer counts on this order. Please check it at your bank.`,
    ],
  }),
  plan_paused: ({ goal }) => ({
    cs: [
      'Pravidelné investování je pozastavené',
      `Platba kartou na cíl „${goal}“ třikrát po sobě neprošla. Zkontrolujte kartu a plán v aplikaci obnovte.`,
    ],
    en: [
      'Your recurring plan is paused',
      `The card payment to “${goal}” failed three times in a row. Check your card and resume the plan in the app.`,
    ],
  }),
  withdrawal_requested: ({ amount, goal }) => ({
    cs: [
      'Přijali jsme žádost o výběr',
      `Z cíle „${goal}“ vybíráte ${amount || 'všechno'}. Peníze pošleme jen na váš ověřený účet. Pokud o výběru nevíte, hned si změňte heslo a ozvěte se nám.`,
    ],
    en: [
      'We have your request for a withdrawal',
      `You are withdrawing ${amount || 'everything'} from “${goal}”. The money goes only to your verified account. If this was not you, change your password now and contact us.`,
    ],
  }),
  withdrawal_paid: ({ amount, goal }) => ({
    cs: [
      'Peníze jsou na cestě',
      `Z cíle „${goal}“ jsme na váš bankovní účet poslali ${amount}.`,
    ],
    en: [
      'Your money is on its way',
      `We have sent ${amount} from “${goal}” to your bank account.`,
    ],
  }),
  withdrawal_rejected: ({ goal, reason }) => ({
    cs: [
      'Výběr jsme nemohli vyplatit',
      `Peníze zůstávají v cíli „${goal}“. Důvod: ${reason}`,
    ],
    en: [
      'We could not pay your withdrawal',
      `The money stays in “${goal}”. The reason: ${reason}`,
    ],
  }),
  statement_ready: ({ month }) => ({
    cs: [
      'Máte nový výpis',
      `Výpis za ${month} najdete v aplikaci v části Aktivita.`,
    ],
    en: [
      'Your statement is ready',
      `Your statement for ${month} is in the app, under Activity.`,
    ],
  }),
  fall: ({ month, percent }) => ({
    cs: [
      `Vaše investice klesly o ${percent}\u00a0%`,
      `Hodnota vašich investic je nejméně o ${percent}\u00a0% nižší než na začátku měsíce (${month}). Poklesy k investování patří a nemusíte nic dělat. Podle zákona vám o nich musíme dát vědět.`,
    ],
    en: [
      `Your investments have fallen by ${percent}%`,
      `Your investments are worth at least ${percent}% less than at the start of ${month}. Falls are part of investing, and you do not have to do anything. The law requires us to tell you.`,
    ],
  }),
  fee_change: ({ day, rate }) => ({
    cs: [
      'Náš poplatek se mění',
      `Od ${day} bude náš poplatek ${rate} ročně z hodnoty vašich investic. Nemusíte nic dělat a peníze si můžete kdykoli vybrat.`,
    ],
    en: [
      'Our fee is changing',
      `From ${day}, our fee will be ${rate} a year of the value of your investments. You do not have to do anything, and you can withdraw at any time.`,
    ],
  }),
  fee_change_off: ({ day }) => ({
    cs: [
      'Poplatek se nakonec nemění',
      `Změnu poplatku, která měla platit od ${day}, jsme zrušili.`,
    ],
    en: [
      'The change of our fee is called off',
      `We have called off the change of our fee that was to start on ${day}.`,
    ],
  }),
  identity_approved: () => ({
    cs: ['Totožnost je ověřená', 'Vše je v pořádku a můžete začít investovat.'],
    en: [
      'Your identity is verified',
      'All is in order, and you can start investing.',
    ],
  }),
  identity_rejected: ({ reason }) => ({
    cs: [
      'Totožnost se nepodařilo ověřit',
      `Opravte prosím údaje v aplikaci a pošlete je znovu. Důvod: ${reason}`,
    ],
    en: [
      'We could not verify your identity',
      `Please correct your details in the app and send them again. The reason: ${reason}`,
    ],
  }),
  iban_requested: ({ maskedIban }) => ({
    cs: [
      'Žádost o změnu účtu',
      `Přijali jsme žádost, abychom výběry posílali na účet ${maskedIban}. Pokud o ní nevíte, hned si změňte heslo a ozvěte se nám. Dokud žádost čeká na ověření, změna hesla ji zruší.`,
    ],
    en: [
      'A change of bank account was asked for',
      `We were asked to pay your withdrawals to ${maskedIban}. If this was not you, change your password now and contact us. While the request waits for our check, a new password cancels it.`,
    ],
  }),
  iban_approved: ({ maskedIban }) => ({
    cs: [
      'Nový účet je ověřený',
      `Vaše výběry teď posíláme na účet ${maskedIban}.`,
    ],
    en: [
      'Your new bank account is verified',
      `Withdrawals now go to ${maskedIban}.`,
    ],
  }),
  iban_rejected: ({ reason }) => ({
    cs: [
      'Nový účet se nepodařilo ověřit',
      `Výběry dál posíláme na původní účet. Důvod: ${reason}`,
    ],
    en: [
      'We could not verify your new bank account',
      `Withdrawals still go to your earlier account. The reason: ${reason}`,
    ],
  }),
}

export interface StoredNotice {
  kind: NoticeKind
  /** The `key` that it was made with. */
  occasion: string
  facts: Record<string, string>
  goalName: string | null
}

/** Worded when read, so that the list follows the client's language. */
export function wordNotice(
  { kind, facts, goalName }: StoredNotice,
  locale: Locale
): { title: string; text: string } {
  if (isAlert(kind))
    return wordAlert(kind, { facts, goal: goalName ?? '', locale })
  const {
    amountCzk,
    day,
    month,
    rate,
    percent = '',
    reason = '',
    maskedIban = '',
  } = facts
  const wording = (!facts.goalId && FOR_ALL_GOALS[kind]) || WORDING[kind]
  const [title, text] = wording({
    amount: amountCzk ? showMoney(parseMoney(amountCzk), locale) : '',
    month: month ? show(locale).month(month) : '',
    day: day ? show(locale).day(day) : '',
    rate: rate ? show(locale).rate(parseShare(rate)) : '',
    reference: facts.reference ?? '',
    year: facts.year ?? '',
    goal: goalName ?? '',
    percent,
    reason,
    maskedIban,
  })[locale]
  return { title, text }
}
