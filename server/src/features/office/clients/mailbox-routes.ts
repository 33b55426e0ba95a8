import { byId } from '@autoinvest/contract/common'
import { newMailbox } from '@autoinvest/contract/staff-clients'

import type { Routes } from '../../../http/api.ts'
import { NO_CONTENT, sendNothing } from '../../../http/replies.ts'
import { staffAction } from '../../../http/staff-action.ts'
import { inTransaction } from '../../../context.ts'
import { dropEmailChange, planNewEmail } from '../../people/details/email.ts'
import { readProfile } from '../../people/profile/profile.ts'
import { audit } from '../../people/staff/audit.ts'
import { touching } from '../../people/staff/touched.ts'
import { nameOf } from '../help/queue.ts'
import { fact } from '../proposals/facts.ts'
import { addTwoPersonRoute } from '../proposals/two-person-route.ts'

const HELPERS = ['operator', 'compliance'] as const

export const mailboxRoutes: Routes = (api, outer) => {
  addTwoPersonRoute(api, outer, {
    method: 'POST',
    url: '/staff/clients/:id/email',
    roles: HELPERS,
    audits: ['email.planned'],
    schema: {
      summary: 'Move a client who has lost her mailbox, after a waiting period',
      params: byId,
      body: newMailbox,
      response: NO_CONTENT,
    },
    show: async (ctx, { params: { id }, body }) => ({
      title: { cs: 'Změnit e-mail klienta', en: 'Change a client’s e-mail' },
      facts: [
        fact('Klient', 'Client', await nameOf(ctx, id)),
        fact(
          'Dosavadní e-mail',
          'E-mail until now',
          (await readProfile(ctx, id)).email
        ),
        fact('Nový e-mail', 'New e-mail', body.email),
        fact('Jak se prokázal', 'How she proved who she is', body.reason),
      ],
    }),
    async run(ctx, { staffId, params: { id }, body }) {
      await planNewEmail(ctx, id, body.email)
      const client = touching.clients([id])
      await audit(ctx, staffId, 'email.planned', id, client, body)
    },
  })

  api.delete(
    '/staff/clients/:id/email',
    {
      config: staffAction(HELPERS, 'email.cancelled'),
      schema: {
        summary: "Cancel a waiting change of a client's e-mail",
        params: byId,
        response: NO_CONTENT,
      },
    },
    async ({ staffId, params: { id } }, reply) => {
      await inTransaction(outer, async ctx => {
        await nameOf(ctx, id)
        await dropEmailChange(ctx, id)
        await audit(ctx, staffId, 'email.cancelled', id, touching.clients([id]))
      })
      return sendNothing(reply)
    }
  )
}
