import type { AccountNotice } from '@autoinvest/contract/account-notices'
import type { Locale } from '@autoinvest/contract/text'
import type { Day } from '@autoinvest/core/calendar/days'

export type AccountFacts =
  | {
      kind:
        | 'contact_changed'
        | 'details_approved'
        | 'message_reply'
        | 'closure_started'
        | 'closure_called_off'
    }
  | {
      kind: 'new_document' | 'document_expiring' | 'email_change_planned'
      day: Day
    }
  | { kind: 'details_rejected'; reason: string }
  | { kind: 'complaint_received'; day: Day; reference: string }

type Wording = (
  parts: Record<'day' | 'reason' | 'reference', string>
) => Record<Locale, [title: string, text: string]>

export const ACCOUNT_WORDING: Record<AccountNotice, Wording> = {
  new_document: ({ day }) => ({
    cs: [
      'Máme pro vás nový dokument',
      `Od ${day} platí nová verze jednoho z našich dokumentů. Přečtěte si ji prosím v aplikaci. Pokud s ní nesouhlasíte, můžete účet zdarma zrušit.`,
    ],
    en: [
      'There is a new document to read',
      `A new version of one of our documents applies from ${day}. Please read it in the app. If you do not agree, you can close your account at no cost.`,
    ],
  }),
  contact_changed: () => ({
    cs: [
      'Vaše kontaktní údaje se změnily',
      'Uložili jsme váš nový telefon nebo adresu. Pokud o tom nevíte, hned si změňte heslo a napište nám.',
    ],
    en: [
      'Your contact details have changed',
      'We have saved your new phone number or address. If this was not you, change your password now and write to us.',
    ],
  }),
  details_approved: () => ({
    cs: ['Nové údaje jsme ověřili', 'Jméno a doklad už vedeme podle nich.'],
    en: [
      'We have verified your new details',
      'Your name and ID are now up to date.',
    ],
  }),
  details_rejected: ({ reason }) => ({
    cs: [
      'Nové údaje se nepodařilo ověřit',
      `Dál platí ty dosavadní. Důvod: ${reason}`,
    ],
    en: [
      'We could not verify your new details',
      `The earlier ones stay in force. The reason: ${reason}`,
    ],
  }),
  document_expiring: ({ day }) => ({
    cs: [
      'Končí platnost vašeho dokladu',
      `Doklad, který u vás vedeme, má platnost do ${day}. Až budete mít nový, zadejte ho prosím v aplikaci.`,
    ],
    en: [
      'Your ID is running out',
      `The expiry date of the ID that we have for you is ${day}. Once you have a new one, please enter it in the app.`,
    ],
  }),
  email_change_planned: ({ day }) => ({
    cs: [
      'Chystáme se změnit e-mail vašeho účtu',
      `Někdo nám oznámil, že se do této schránky už nedostanete. Dne ${day} proto účet převedeme na jiný e-mail. Pokud jste to nebyli vy, zrušte změnu v aplikaci, nebo si nastavte nové heslo, a napište nám.`,
    ],
    en: [
      'We are about to change your account’s e-mail',
      `We were told that you can no longer reach this mailbox, so on ${day} we will move your account to another address. If this was not you, cancel the change in the app or set a new password, and write to us.`,
    ],
  }),
  message_reply: () => ({
    cs: ['Máte od nás zprávu', 'Přečíst si ji můžete v aplikaci.'],
    en: ['You have a message from us', 'You can read it in the app.'],
  }),
  complaint_received: ({ day, reference }) => ({
    cs: [
      `Přijali jsme stížnost ${reference}`,
      `Odpovíme vám nejpozději ${day}.`,
    ],
    en: [
      `We have received complaint ${reference}`,
      `We will answer it by ${day}.`,
    ],
  }),
  closure_started: () => ({
    cs: [
      'Rušíme váš účet',
      'Ukončili jsme pravidelné platby a všechny peníze posíláme na váš ověřený účet. Potom účet zrušíme. Máte-li v bance trvalý příkaz, zrušte ho prosím. Pokud o ničem nevíte, hned si změňte heslo a napište nám.',
    ],
    en: [
      'We are closing your account',
      'We have ended your regular payments and are sending all your money to your verified bank account. Then we will close the account. If you have a standing order, please cancel it at your bank. If this was not you, change your password now and write to us.',
    ],
  }),
  closure_called_off: () => ({
    cs: [
      'Váš účet zůstává otevřený',
      'Jeden z vašich cílů pokračuje, například proto, že jeho výběr neproběhl. Účet jsme proto nezrušili. Zkontrolujte si prosím pravidelné platby, některé mohly skončit. O zrušení můžete požádat znovu.',
    ],
    en: [
      'Your account stays open',
      'One of your goals carries on, for example because its withdrawal did not go ahead, so we have not closed your account. Please check your regular payments, as some may have ended. You can ask again.',
    ],
  }),
}
