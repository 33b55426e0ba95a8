import type { Locale } from '@autoinvest/contract/text'

type Wording = (
  parts: Record<'amount' | 'goal', string>
) => Record<Locale, [title: string, text: string]>

/** What a saver is told when a wrong price has been put right. */
export const CORRECTION_WORDING = {
  correction_up: ({ amount, goal }) => ({
    cs: [
      'Opravili jsme svou chybu',
      `U cíle „${goal}“ jsme počítali se špatným údajem o fondu. Po opravě máte o ${amount} víc. Omlouváme se. Nemusíte nic dělat a podrobnosti najdete v Aktivitě.`,
    ],
    en: [
      'We have corrected a mistake of ours',
      `We used a wrong figure for a fund in “${goal}”. Putting it right gives you ${amount} more. We are sorry. You do not have to do anything, and Activity has the details.`,
    ],
  }),
  correction_down: ({ amount, goal }) => ({
    cs: [
      'Opravili jsme svou chybu',
      `U cíle „${goal}“ jsme počítali se špatným údajem o fondu, a tak v něm bylo o ${amount} víc, než mělo být. Rozdíl jsme odečetli. Omlouváme se. Nemusíte nic dělat a podrobnosti najdete v Aktivitě.`,
    ],
    en: [
      'We have corrected a mistake of ours',
      `We used a wrong figure for a fund in “${goal}”, so it held ${amount} more than it should have. We have taken the difference off. We are sorry. You do not have to do anything, and Activity has the details.`,
    ],
  }),
} satisfies Record<string, Wording>
