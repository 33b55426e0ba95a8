import { isMinor } from '@autoinvest/contract/birth-date'
import { ibanOf } from '@autoinvest/contract/account-number'
import type { IdentityForm } from '@autoinvest/contract/identity'

import { type Context, inTransaction, today } from '../../../context.ts'
import { Problem } from '../../../problem.ts'
import { sealNumbers } from './sealed-numbers.ts'

const alreadySubmitted = (): Problem =>
  new Problem(409, 'identity_submitted', {
    cs: 'Vaše údaje už máme, není třeba je posílat znovu.',
    en: 'We already have your details, so there is no need to send them again.',
  })

/** A first identity check, or a new try after a rejection. */
export async function submitIdentity(
  outer: Context,
  userId: string,
  form: IdentityForm
): Promise<void> {
  if (isMinor(form.birthNumber, today(outer))) {
    const text = {
      cs: 'Investovat u nás můžete od 18 let.',
      en: 'You can invest with us from the age of 18.',
    }
    throw new Problem(400, 'under_age', text, { field: 'birthNumber' })
  }
  const details = {
    fullName: form.fullName,
    address: form.address,
    iban: ibanOf(form.iban)!,
    ...sealNumbers(outer.config.keys, userId, form),
    submittedAt: outer.clock.now(),
    reviewedBy: null,
    reviewedAt: null,
    rejection: null,
  }
  await inTransaction(outer, async ({ db }) => {
    await db
      .updateTable('users')
      .set({ kycStatus: 'pending_review' })
      .where('id', '=', userId)
      .where('kycStatus', 'in', ['none', 'rejected'])
      .returning('id')
      .executeTakeFirstOrThrow(alreadySubmitted)
    await db
      .insertInto('kycProfiles')
      .values({ userId, ...details })
      .onConflict(conflict => conflict.column('userId').doUpdateSet(details))
      .execute()
  })
}
