import { today } from '../../../context.ts'
import type { Routes } from '../../../http/api.ts'
import { sendDownload } from '../../../http/replies.ts'
import { spendConfirmation } from '../../people/auth/confirmations.ts'
import { wholeArchive } from './archive.ts'

export const myDataRoutes: Routes = (api, ctx) => {
  api.get(
    '/me/export',
    {
      exposeHeadRoute: false,
      schema: {
        summary: "All of a client's data as a ZIP; needs X-Confirmation",
      },
    },
    async (request, reply) => {
      await spendConfirmation(ctx, request)
      return sendDownload(reply, {
        name: `my-data-${today(ctx)}.zip`,
        type: 'application/zip',
        content: await wholeArchive(ctx, request),
      })
    }
  )
}
