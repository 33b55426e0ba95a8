import type { Locale } from '@autoinvest/contract/text'

type Wording = (
  parts: Record<'amount' | 'goal', string>
) => Record<Locale, [title: string, text: string]>

/** What a saver is told when a bank takes a deposit back or sends a payout back. */
export const BANK_WORDING = {
  deposit_reversed: ({ amount, goal }) => ({
    cs: [
      'Banka vzala vklad zpět',
      `Banka zrušila platbu ${amount}, kterou jsme připsali na cíl „${goal}“, a tak ji musíme odečíst. Pokud o tom nevíte, zeptejte se banky, ze které platba odešla.`,
    ],
    en: [
      'The bank took a deposit back',
      `The bank reversed the payment of ${amount} that we added to “${goal}”, so we have to deduct it. If this is news to you, ask the bank that sent it.`,
    ],
  }),
  reversal_shared: ({ amount, goal }) => ({
    cs: [
      'Zrušený vklad odečítáme z jiného cíle',
      `V cíli, který zrušený vklad dostal, už nebylo dost peněz. Proto odečítáme ${amount} z cíle „${goal}“.`,
    ],
    en: [
      'A reversed deposit comes out of another goal',
      `The goal that got the reversed deposit no longer held enough, so we are taking ${amount} from “${goal}”.`,
    ],
  }),
  withdrawal_called_off: ({ amount, goal }) => ({
    cs: [
      'Výběr jsme museli zrušit',
      `Výběr ${amount} z cíle „${goal}“ nevyplatíme, protože banka vzala zpět vklad a na výběr už nezbývá dost peněz. O to, co v cíli zůstane, můžete požádat znovu.`,
    ],
    en: [
      'We had to call off your withdrawal',
      `We will not pay the withdrawal of ${amount} from “${goal}”: the bank took a deposit back, and not enough is left. You can ask again for what remains in the goal.`,
    ],
  }),
  debt_owed: ({ amount }) => ({
    cs: [
      `Zbývá doplatit ${amount}`,
      `Na platbu, kterou banka vzala zpět, vaše cíle nestačily, a tak nám dlužíte ${amount}. Ozvěte se nám a domluvíme se, jak je poslat. Jinak je odečteme z vašeho příštího výběru.`,
    ],
    en: [
      `${amount} is still owed`,
      `Your goals did not cover the payment that the bank took back, so you owe us ${amount}. Contact us to agree how to send it. Otherwise it comes out of your next withdrawal.`,
    ],
  }),
  debt_repaid: ({ amount, goal }) => ({
    cs: [
      'Z výběru jsme splatili dluh',
      `Z vašeho výběru z cíle „${goal}“ jsme odečetli ${amount} na dluh po zrušeném vkladu.`,
    ],
    en: [
      'Your withdrawal repaid a debt',
      `${amount} of your withdrawal from “${goal}” went to what you owed after a reversed deposit.`,
    ],
  }),
  payout_bounced: ({ amount, goal }) => ({
    cs: [
      'Váš výběr se nám vrátil',
      `Banka nám vrátila ${amount} z cíle „${goal}“. Peníze jsou v bezpečí u nás. Zadejte v aplikaci jiný účet a po jeho ověření je pošleme znovu. Pokud je váš účet v pořádku, ozvěte se nám.`,
    ],
    en: [
      'Your withdrawal came back to us',
      `The bank sent back ${amount} from “${goal}”. The money is safe with us. Enter another account in the app, and we will send it again once that is verified. If your account is in order, contact us.`,
    ],
  }),
  payout_forced: ({ amount, goal }) => ({
    cs: [
      'Vyplatili jsme peníze podle úředního rozhodnutí',
      `Z cíle „${goal}“ jsme museli poslat ${amount} tomu, komu podle rozhodnutí patří. Pokud máte otázky, napište nám.`,
    ],
    en: [
      'We have paid money out under an official order',
      `We had to send ${amount} from “${goal}” to the payee whom the order names. If you have questions, please write to us.`,
    ],
  }),
} satisfies Record<string, Wording>
