import type { Routes } from '../../../http/api.ts'
import { refuseIfStopped } from './in-force.ts'

/** She can still sign in, look, write to us, and answer what we ask. */
const STAYS_OPEN =
  /^\/api\/(auth|messages|notices)\b|^\/api\/me(\/documents|\/declaration)?$|(preview|reveal)$/

/** Refuses each change by a client whose whole activity is restricted, so that no new route can forget to. */
export const unlessRestricted =
  (add: Routes): Routes =>
  (api, ctx) => {
    api.addHook('preHandler', async ({ userId, method, routeOptions }) => {
      const reads = method === 'GET' || method === 'HEAD'
      if (userId && !reads && !STAYS_OPEN.test(routeOptions.url!))
        await refuseIfStopped(ctx, userId, 'everything')
    })
    return add(api, ctx)
  }
