import { randomBytes } from 'node:crypto'

import { currentKeyId } from '../../db/encryption.ts'
import { reencrypt } from '../../features/people/identity/reencrypt.ts'
import { resealStaff } from '../../features/people/staff/accounts.ts'
import { audit } from '../../features/people/staff/audit.ts'
import { NO_CLIENT } from '../../features/people/staff/touched.ts'
import { withDatabase } from '../database.ts'
import { KEY_BYTES } from '../environment.ts'

const newKey = (): string => randomBytes(KEY_BYTES).toString('base64url')

/** Only the settings go to standard output, so it can be added to a file. */
export function generate(): void {
  console.log(`TOKEN_KEY=${newKey()}`)
  console.log(`DATA_KEYS=${randomBytes(4).toString('hex')}:${newKey()}`)
}

export const rotate = (): Promise<void> =>
  withDatabase(async ctx => {
    const keyId = currentKeyId(ctx.config.keys)
    const clients = await reencrypt(ctx)
    const staff = await resealStaff(ctx)
    await audit(ctx, null, 'keys.rotate', keyId, NO_CLIENT, { clients, staff })
    console.log(
      `All data is now under the key "${keyId}" (clients moved: ${clients}, staff accounts: ${staff}). Keep the older keys for as long as the backups made with them.`
    )
  })
