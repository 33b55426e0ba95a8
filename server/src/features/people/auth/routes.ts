import type { Routes } from '../../../http/api.ts'
import { passwordRoutes } from './password-routes.ts'
import { registrationRoutes } from './registration-routes.ts'
import { signInRoutes } from './sign-in-routes.ts'
import { sendRetryAfter } from './transport.ts'

export const authRoutes: Routes = (api, ctx) => {
  sendRetryAfter(api, ctx)
  registrationRoutes(api, ctx)
  signInRoutes(api, ctx)
  passwordRoutes(api, ctx)
}
