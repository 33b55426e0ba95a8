import type { NoticeKind } from '@autoinvest/contract/notices'
import type { Locale } from '@autoinvest/contract/text'

type Wording = (
  parts: Record<'amount' | 'goal', string>
) => Record<Locale, [title: string, text: string]>

export const SPLIT_WORDING = {
  share_passed_on: ({ goal }) => ({
    cs: [
      'Společnou platbu teď dělíme jinak',
      `Cíl „${goal}“ končí, a tak si jeho podíl rozdělí ostatní cíle. V bance nic měnit nemusíte a podíly můžete upravit v aplikaci.`,
    ],
    en: [
      'Your one payment is now shared differently',
      `“${goal}” is ending, so your other goals take its share. Nothing needs changing at your bank, and you can adjust the shares in the app.`,
    ],
  }),
  split_ended: ({ goal }) => ({
    cs: [
      'Společná platba nemá kam chodit',
      `Cíl „${goal}“ končí a žádný jiný v ní podíl nemá. Z karty už nic nestrhneme. Vyberte v aplikaci jiné cíle, nebo zrušte trvalý příkaz ve své bance.`,
    ],
    en: [
      'Your one payment has no goal left',
      `“${goal}” is ending, and no other goal has a share. We will not charge your card. Choose other goals in the app, or stop the standing order at your bank.`,
    ],
  }),
} satisfies Record<string, Wording>

/** How a payment or a plan is spoken of when it is for all goals, and so names none. */
export const FOR_ALL_GOALS: Partial<Record<NoticeKind, Wording>> = {
  deposit_received: ({ amount }) => ({
    cs: [
      'Vklad dorazil',
      `${amount} jsme rozdělili mezi vaše cíle. Nemusíte už nic dělat.`,
    ],
    en: [
      'Your deposit has arrived',
      `We have shared ${amount} among your goals, and will take it from here.`,
    ],
  }),
  payment_failed: ({ amount }) => ({
    cs: [
      'Platba neproběhla',
      `Společná platba ${amount} neproběhla, takže jsme nic neinvestovali. Můžete to zkusit znovu.`,
    ],
    en: [
      'A payment did not go through',
      `The payment of ${amount} for all your goals did not go through, so nothing was invested. You can try again.`,
    ],
  }),
  standing_order_missed: ({ amount }) => ({
    cs: [
      'Peníze z trvalého příkazu nechodí',
      `Poslední dvě společné platby po ${amount} nepřišly, a tak s tímto příkazem v odhadech už nepočítáme. Zkontrolujte ho prosím ve své bance.`,
    ],
    en: [
      'Your standing order has stopped arriving',
      `The last two payments of ${amount} for all your goals have not arrived, so the estimates no longer count on this order. Please check it at your bank.`,
    ],
  }),
  plan_paused: () => ({
    cs: [
      'Pravidelné investování je pozastavené',
      'Společná platba kartou třikrát po sobě neprošla. Zkontrolujte kartu a plán v aplikaci obnovte.',
    ],
    en: [
      'Your recurring plan is paused',
      'The card payment for all your goals failed three times in a row. Check your card and resume the plan in the app.',
    ],
  }),
  deposit_reversed: ({ amount }) => ({
    cs: [
      'Banka vzala vklad zpět',
      `Banka zrušila společnou platbu ${amount}, a tak ji odečítáme z cílů, mezi které jsme ji rozdělili. Pokud o tom nevíte, zeptejte se banky, ze které platba odešla.`,
    ],
    en: [
      'The bank took a deposit back',
      `The bank reversed the payment of ${amount} for all your goals, so we are taking each part back from where it went. If this is news to you, ask the bank that sent it.`,
    ],
  }),
}
