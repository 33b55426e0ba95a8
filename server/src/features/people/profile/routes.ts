import { profile, profileChange } from '@autoinvest/contract/profile'

import type { Routes } from '../../../http/api.ts'
import { readProfile } from './profile.ts'

export const profileRoutes: Routes = (api, ctx) => {
  api.get(
    '/me',
    { schema: { summary: 'The signed-in client', response: { 200: profile } } },
    ({ userId }) => readProfile(ctx, userId)
  )

  api.patch(
    '/me',
    {
      schema: {
        summary: 'Change the language of the app, mail and statements',
        body: profileChange,
        response: { 200: profile },
      },
    },
    async ({ userId, body }) => {
      await ctx.db
        .updateTable('users')
        .set({ ...body, localeChosen: true })
        .where('id', '=', userId)
        .execute()
      return readProfile(ctx, userId)
    }
  )
}
