import type { Passkeys } from './passkeys'

const library = () => import('@simplewebauthn/browser')

export const passkeys: Passkeys = {
  // A passkey belongs to a domain name, so a numeric address can have none.
  available: () =>
    'PublicKeyCredential' in window && !/^[\d.]+$|^\[/.test(location.hostname),
  create: async options =>
    (await library())
      .startRegistration({ optionsJSON: options as never })
      .catch((error: Error) =>
        error.name === 'InvalidStateError' ? 'known' : null
      ),
  prove: async options =>
    (await library())
      .startAuthentication({ optionsJSON: options as never })
      .catch(() => null),
}
