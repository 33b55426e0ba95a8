import type { Locale } from '@autoinvest/contract/text'

import type { Letter } from '../../messages/mail/outbox.ts'

type Letters = Record<Locale, Letter>

export const codeLetter = (code: string): Letters => ({
  cs: {
    subject: 'Váš ověřovací kód',
    text: `Váš ověřovací kód je ${code}. Platí deset minut.\n\nNikomu ho neříkejte. Pokud si u nás právě nezakládáte účet, nemusíte nic dělat.`,
  },
  en: {
    subject: 'Your verification code',
    text: `Your verification code is ${code}. It is valid for ten minutes.\n\nDo not share it. If you are not registering right now, ignore this e-mail.`,
  },
})

export const alreadyRegisteredLetter = (appUrl: string): Letters => ({
  cs: {
    subject: 'Účet u nás už máte',
    text: `Někdo si u nás zkusil založit účet s vaším e-mailem, možná vy. Účet už máte a nic se na něm nezměnilo.\n\nPřihlásit se nebo si nastavit nové heslo můžete na ${appUrl}`,
  },
  en: {
    subject: 'You already have an account',
    text: `Someone tried to register with your e-mail address. You already have an account, and nothing in it has changed.\n\nYou can sign in or reset your password at ${appUrl}`,
  },
})

export const resetLetter = (link: string): Letters => ({
  cs: {
    subject: 'Nastavení nového hesla',
    text: `Otevřete tento odkaz a zvolte si nové heslo. Odkaz platí hodinu a funguje jen jednou.\n\n${link}\n\nPokud jste o nové heslo nežádali, nemusíte nic dělat. To dosavadní platí dál.`,
  },
  en: {
    subject: 'Reset your password',
    text: `Choose a new password at this link. It is valid for an hour and works once.\n\n${link}\n\nIf you did not ask for it, ignore this e-mail.`,
  },
})

export const passwordChangedLetter = (
  appUrl: string,
  accountChangeVoided: boolean
): Letters => ({
  cs: {
    subject: 'Vaše heslo se změnilo',
    text: `Heslo k vašemu účtu se právě změnilo a ostatní zařízení jsme odhlásili.${accountChangeVoided ? ' Zrušili jsme také žádost o změnu účtu pro výběry. Pokud byla vaše, podejte ji znovu.' : ''}\n\nPokud o této změně nevíte, hned si nastavte nové heslo na ${appUrl} a ozvěte se nám.`,
  },
  en: {
    subject: 'Your password has changed',
    text: `The password of your account has just changed, and we have signed out your other devices.${accountChangeVoided ? ' We have also cancelled the request to change your account for withdrawals. If it was yours, ask again.' : ''}\n\nIf this was not you, reset your password now at ${appUrl} and contact us.`,
  },
})
