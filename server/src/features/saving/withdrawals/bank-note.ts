import type { Locale } from '@autoinvest/contract/text'
import type { Withdrawal } from '@autoinvest/contract/withdrawals'
import { type Money, parseMoney } from '@autoinvest/core/money/amounts'
import { showMoney } from '@autoinvest/core/money/display'
import type { Reason } from '@autoinvest/core/portfolio/movement'

/** What became of a withdrawal that met a reversed deposit or a closed account, if it did. */
export function bankNote(
  status: Withdrawal['status'] | null,
  amount: Money,
  { calledOff, debtRepaid }: Extract<Reason, { type: 'withdrawal' }>,
  to: Locale
): string | null {
  if (status === 'returned')
    return {
      cs: 'Banka nám platbu vrátila a peníze jsou v bezpečí u nás. Pošleme je znovu, jakmile budete mít ověřený účet, který je přijme.',
      en: 'The bank sent the payment back, and the money is safe with us. We will send it again once you have a verified account that takes it.',
    }[to]
  if (calledOff)
    return {
      cs: 'Výběr jsme museli zrušit, protože banka vzala zpět vklad a v cíli už nezbylo dost peněz.',
      en: 'We had to call it off: the bank took a deposit back, and the goal no longer held enough.',
    }[to]
  if (!debtRepaid) return null
  const debt = parseMoney(debtRepaid)
  if (debt === amount)
    return {
      cs: 'Celý výběr šel na dluh po zrušeném vkladu.',
      en: 'All of it went to what you owed after a reversed deposit.',
    }[to]
  const [kept, sent] = [showMoney(debt, to), showMoney(amount - debt, to)]
  return {
    cs: `Na dluh po zrušeném vkladu šlo ${kept} a zbylých ${sent} jsme poslali na váš ověřený účet.`,
    en: `${kept} went to what you owed after a reversed deposit, and we sent the other ${sent} to your verified account.`,
  }[to]
}

/** For a withdrawal that has yet to be paid. */
export function debtNote(debt: Money, to: Locale): string | null {
  if (debt === 0n) return null
  const kept = showMoney(debt, to)
  return {
    cs: `Z výběru nejdřív splatíme ${kept} z vašeho dluhu po zrušeném vkladu.`,
    en: `${kept} of the withdrawal first goes to what you owe after a reversed deposit.`,
  }[to]
}
