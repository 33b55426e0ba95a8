import type { Routes } from '../../../http/api.ts'
import { passkeyRoutes } from './passkey-routes.ts'
import { passwordRoutes } from './password-routes.ts'
import { registrationRoutes } from './registration-routes.ts'
import { signInRoutes } from './sign-in-routes.ts'
import { sendRetryAfter } from './transport.ts'
import { waysInRoutes } from './ways-in-routes.ts'

export const authRoutes: Routes = (api, ctx) => {
  sendRetryAfter(api, ctx)
  registrationRoutes(api, ctx)
  signInRoutes(api, ctx)
  passwordRoutes(api, ctx)
  passkeyRoutes(api, ctx)
  waysInRoutes(api, ctx)
}
