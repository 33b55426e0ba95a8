import type { Context } from '../context.ts'
import type { Guards, Routes } from '../http/api.ts'
import { helpRoutes } from './messages/help/routes.ts'
import { noticeRoutes } from './messages/notices/routes.ts'
import { auditRoutes } from './office/audit/routes.ts'
import { brokerRoutes } from './office/broker/routes.ts'
import { mailboxRoutes } from './office/clients/mailbox-routes.ts'
import { clientRecordRoutes } from './office/clients/record-routes.ts'
import { staffClientRoutes } from './office/clients/routes.ts'
import { closingRoutes } from './office/closing/routes.ts'
import { correctionRoutes } from './office/corrections/routes.ts'
import { staffDipRoutes } from './office/dip/routes.ts'
import { staffDocumentRoutes } from './office/documents/routes.ts'
import { failedMailRoutes } from './office/failed-mail.ts'
import { fundEventRoutes } from './office/fund-events/routes.ts'
import { staffHelpRoutes } from './office/help/routes.ts'
import { importRoutes } from './office/imports/routes.ts'
import { latePaymentRoutes } from './office/late-payments.ts'
import { marketRoutes } from './office/market/routes.ts'
import { paymentFileRoutes } from './office/payouts/file-routes.ts'
import { withdrawalQueueRoutes } from './office/payouts/routes.ts'
import { proposalRoutes } from './office/proposals/routes.ts'
import { queueRoutes } from './office/queues.ts'
import { reconciliationRoutes } from './office/reconciliation/routes.ts'
import { restrictionRoutes } from './office/restrictions/routes.ts'
import { screeningRoutes } from './office/screening/routes.ts'
import { settingsRoutes } from './office/settings/routes.ts'
import { todayRoutes } from './office/today/routes.ts'
import { transferRoutes } from './office/transfers/routes.ts'
import { readAccessToken } from './people/auth/access-tokens.ts'
import { authRoutes } from './people/auth/routes.ts'
import { declarationRoutes } from './people/declarations/routes.ts'
import { detailRoutes } from './people/details/routes.ts'
import { documentRoutes } from './people/documents/routes.ts'
import { identityRoutes } from './people/identity/routes.ts'
import { profileRoutes } from './people/profile/routes.ts'
import { unlessRestricted } from './people/restrictions/guard.ts'
import { staffRoutes } from './people/staff/routes.ts'
import { staffBehind } from './people/staff/sessions.ts'
import { activityRoutes } from './reports/activity/routes.ts'
import { dashboardRoutes } from './reports/dashboard/routes.ts'
import { dipDocumentRoutes } from './reports/dip/routes.ts'
import { feeRoutes } from './reports/fees/routes.ts'
import { myDataRoutes } from './reports/my-data/routes.ts'
import { statementRoutes } from './reports/statements/routes.ts'
import { taxRoutes } from './reports/tax/routes.ts'
import { underWayRoutes } from './reports/under-way/routes.ts'
import { algorithmRoutes } from './saving/algorithm/routes.ts'
import { dipRoutes } from './saving/dip/routes.ts'
import { goalRoutes } from './saving/goals/routes.ts'
import { moveRoutes } from './saving/moves/routes.ts'
import { paymentRoutes } from './saving/payments/routes.ts'
import { planRoutes } from './saving/plans/routes.ts'
import { questionnaireRoutes } from './saving/questionnaire/routes.ts'
import { splitRoutes } from './saving/split/routes.ts'
import { withdrawalRoutes } from './saving/withdrawals/routes.ts'

export const ROUTES: Routes[] = [
  activityRoutes,
  algorithmRoutes,
  authRoutes,
  brokerRoutes,
  profileRoutes,
  identityRoutes,
  helpRoutes,
  mailboxRoutes,
  closingRoutes,
  staffDocumentRoutes,
  staffHelpRoutes,
  detailRoutes,
  documentRoutes,
  myDataRoutes,
  staffClientRoutes,
  clientRecordRoutes,
  declarationRoutes,
  restrictionRoutes,
  screeningRoutes,
  noticeRoutes,
  failedMailRoutes,
  correctionRoutes,
  fundEventRoutes,
  feeRoutes,
  dashboardRoutes,
  dipRoutes,
  dipDocumentRoutes,
  staffDipRoutes,
  goalRoutes,
  latePaymentRoutes,
  marketRoutes,
  moveRoutes,
  paymentRoutes,
  planRoutes,
  importRoutes,
  paymentFileRoutes,
  proposalRoutes,
  questionnaireRoutes,
  settingsRoutes,
  splitRoutes,
  staffRoutes,
  auditRoutes,
  queueRoutes,
  reconciliationRoutes,
  statementRoutes,
  taxRoutes,
  todayRoutes,
  transferRoutes,
  underWayRoutes,
  withdrawalQueueRoutes,
  withdrawalRoutes,
].map(unlessRestricted)

export function guardsFor(ctx: Context): Guards {
  return {
    client: token => readAccessToken(ctx, 'client', token),
    staff: token => staffBehind(ctx, token),
  }
}
