import type { Locale } from '@autoinvest/contract/text'

import type { Letter } from '../../messages/mail/outbox.ts'

type Letters = Record<Locale, Letter>

export const newAddressLetter = (code: string): Letters => ({
  cs: {
    subject: 'Potvrďte svůj nový e-mail',
    text: `Váš ověřovací kód je ${code}. Platí deset minut.\n\nNikomu ho neříkejte. Pokud si u nás právě neměníte e-mail, nemusíte nic dělat.`,
  },
  en: {
    subject: 'Confirm your new e-mail',
    text: `Your verification code is ${code}. It is valid for ten minutes.\n\nDo not share it. If you are not changing your e-mail with us right now, ignore this message.`,
  },
})

export const addressTakenLetter: Letters = {
  cs: {
    subject: 'Tento e-mail už u nás účet má',
    text: 'Někdo, možná vy, chtěl na tento e-mail převést jiný účet. To nejde, protože už jeden má. Nic se nezměnilo.',
  },
  en: {
    subject: 'This e-mail already has an account',
    text: 'Someone, perhaps you, wanted to move another account to this address. That cannot be done, as it already has one. Nothing has changed.',
  },
}

export const addressLeftLetter = (email: string): Letters => ({
  cs: {
    subject: 'E-mail vašeho účtu se změnil',
    text: `Váš účet teď používá e-mail ${email}. Na tuto adresu vám už psát nebudeme.\n\nPokud o této změně nevíte, hned se nám ozvěte.`,
  },
  en: {
    subject: 'Your account’s e-mail has changed',
    text: `Your account now uses ${email}. We will not write to this address any more.\n\nIf this was not you, contact us at once.`,
  },
})

export const addressInUseLetter = (appUrl: string): Letters => ({
  cs: {
    subject: 'Váš účet teď používá tento e-mail',
    text: `Od této chvíle se přihlašujete tímto e-mailem. Heslo zůstává stejné. Pokud ho neznáte, nastavte si nové na ${appUrl}/forgot-password`,
  },
  en: {
    subject: 'Your account now uses this e-mail',
    text: `From now on you sign in with this address. Your password is the same. If you do not know it, set a new one at ${appUrl}/forgot-password`,
  },
})
