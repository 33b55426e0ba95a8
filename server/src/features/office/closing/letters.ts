import type { Locale } from '@autoinvest/contract/text'

import type { Letter } from '../../messages/mail/outbox.ts'

type Letters = Record<Locale, Letter>

export const closedLetter = (hasDocuments: boolean): Letters => ({
  cs: {
    subject: 'Váš účet je zrušený',
    text: `Váš účet jsme zrušili a už se do něj nedá přihlásit.${hasDocuments ? ' V příloze jsou vaše výpisy, roční přehledy a transakce. Uschovejte si je, můžete je potřebovat k daním. Pokud ještě nějaký výpis chybí, pošleme ho začátkem příštího měsíce.' : ''}\n\nZáznamy, které musíme ze zákona uchovat, smažeme za deset let. Ostatní mažeme už teď. Peníze, které by nám ještě přišly, vrátíme odesílateli. Se stejným e-mailem si můžete kdykoli založit nový účet.`,
  },
  en: {
    subject: 'Your account is closed',
    text: `We have closed your account, and nobody can sign in to it.${hasDocuments ? ' Your statements, yearly summaries and transactions are attached. Keep them, as you may need them for tax. If a statement is still to come, we will send it early next month.' : ''}\n\nThe records that the law makes us keep will be erased in ten years. The rest is being erased now. Any money that still reaches us goes back to its sender. You can open a new account with this e-mail at any time.`,
  },
})

export const lastStatementLetter: Letters = {
  cs: {
    subject: 'Váš poslední výpis',
    text: 'V příloze je poslední výpis k vašemu zrušenému účtu. Váš e-mail teď mažeme a víc vám psát nebudeme.',
  },
  en: {
    subject: 'Your last statement',
    text: 'The last statement of your closed account is attached. We are now erasing your e-mail, and will not write again.',
  },
}
