import type { Context } from '../context.ts'
import type { Guards, Routes } from '../http/api.ts'
import { activityRoutes } from './activity/routes.ts'
import { algorithmRoutes } from './algorithm/routes.ts'
import { readAccessToken } from './auth/access-tokens.ts'
import { authRoutes } from './auth/routes.ts'
import { feeRoutes } from './fees/routes.ts'
import { identityRoutes } from './identity/routes.ts'
import { staffClientRoutes } from './identity/staff-routes.ts'
import { noticeRoutes } from './notices/routes.ts'
import { paymentFileRoutes } from './payouts/file-routes.ts'
import { profileRoutes } from './profile/routes.ts'
import { dashboardRoutes } from './dashboard/routes.ts'
import { goalRoutes } from './goals/routes.ts'
import { marketRoutes } from './market/routes.ts'
import { latePaymentRoutes } from './payments/late.ts'
import { paymentRoutes } from './payments/routes.ts'
import { planRoutes } from './plans/routes.ts'
import { importRoutes } from './imports/routes.ts'
import { withdrawalQueueRoutes } from './payouts/routes.ts'
import { questionnaireRoutes } from './questionnaire/routes.ts'
import { settingsRoutes } from './settings/routes.ts'
import { staffRoutes } from './staff/routes.ts'
import { staffBehind } from './staff/sessions.ts'
import { statementRoutes } from './statements/routes.ts'
import { taxRoutes } from './tax/routes.ts'
import { todayRoutes } from './today/routes.ts'
import { transferRoutes } from './transfers/routes.ts'
import { withdrawalRoutes } from './withdrawals/routes.ts'

export const ROUTES: Routes[] = [
  activityRoutes,
  algorithmRoutes,
  authRoutes,
  profileRoutes,
  identityRoutes,
  staffClientRoutes,
  noticeRoutes,
  feeRoutes,
  dashboardRoutes,
  goalRoutes,
  latePaymentRoutes,
  marketRoutes,
  paymentRoutes,
  planRoutes,
  importRoutes,
  paymentFileRoutes,
  questionnaireRoutes,
  settingsRoutes,
  staffRoutes,
  statementRoutes,
  taxRoutes,
  todayRoutes,
  transferRoutes,
  withdrawalQueueRoutes,
  withdrawalRoutes,
]

export function guardsFor(ctx: Context): Guards {
  return {
    client: token => readAccessToken(ctx, 'client', token),
    staff: token => staffBehind(ctx, token),
  }
}
