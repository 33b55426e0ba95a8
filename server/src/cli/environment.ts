import type { Config } from '../config.ts'

/** Each part is read when first used, so a command needs only the settings that it uses. */
export function productionConfig(env: NodeJS.ProcessEnv): Config {
  const need = (name: string): string => {
    const value = env[name]
    if (!value) throw new Error(`${name} is not set.`)
    return value
  }
  return {
    mode: 'production',
    get publicUrl() {
      return need('PUBLIC_URL')
    },
    get keys() {
      return {
        token: Buffer.from(need('TOKEN_KEY'), 'base64url'),
        data: new Map([['1', Buffer.from(need('DATA_KEYS'), 'base64url')]]),
      }
    },
    get dealer() {
      return {
        name: need('DEALER_NAME'),
        address: need('DEALER_ADDRESS'),
        companyId: need('DEALER_ID'),
        iban: need('DEALER_IBAN'),
      }
    },
    checkouts: {},
    get mail() {
      return { smtpUrl: need('SMTP_URL'), from: need('MAIL_FROM') }
    },
  }
}
