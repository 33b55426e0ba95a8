import type { Locale } from '@autoinvest/contract/text'

type Wording = (
  parts: Record<'amount' | 'year', string>
) => Record<Locale, [title: string, text: string]>

export type DipFacts =
  | { kind: 'dip_room'; goalId: string; amountCzk: string }
  | { kind: 'dip_certificate' | 'dip_correction'; year: string }
  | { kind: 'dip_ended' }

export const DIP_WORDING = {
  dip_room: ({ amount }) => ({
    cs: [
      'Letos si můžete z daní odečíst víc',
      `Do plného odpočtu vám v DIP letos zbývá vložit ${amount}. Počítá se všechno, co připíšeme do 31. prosince, tedy i vaše pravidelné platby.`,
    ],
    en: [
      'You can deduct more this year',
      `Another ${amount} into your DIP would fill this year’s deduction. All that we credit by 31 December counts, your regular payments too.`,
    ],
  }),
  dip_certificate: ({ year }) => ({
    cs: [
      `Potvrzení o DIP za rok ${year} je připravené`,
      'Přiložte ho k daňovému přiznání, nebo ho předejte zaměstnavateli. Najdete ho v aplikaci.',
    ],
    en: [
      `Your DIP certificate for ${year} is ready`,
      'Attach it to your tax return, or give it to your employer. You will find it in the app.',
    ],
  }),
  dip_correction: ({ year }) => ({
    cs: [
      `Opravili jsme potvrzení o DIP za rok ${year}`,
      'Jedna z plateb toho roku byla stornována. Použijte prosím nové potvrzení, a pokud jste už odevzdali původní, nahraďte ho.',
    ],
    en: [
      `We have corrected your DIP certificate for ${year}`,
      'One of that year’s payments was reversed. Please use the new certificate, and replace the old one if you have handed it in.',
    ],
  }),
  dip_ended: () => ({
    cs: [
      'Vaše smlouva DIP skončila',
      'Peníze pošleme na váš účet. Částky pro daňové přiznání najdete v aplikaci. Pokud vám přispíval zaměstnavatel, dejte mu prosím vědět.',
    ],
    en: [
      'Your DIP contract has ended',
      'We will send the money to your account. The figures for your tax return are in the app. If your employer has been contributing, please tell them.',
    ],
  }),
} satisfies Record<DipFacts['kind'], Wording>
