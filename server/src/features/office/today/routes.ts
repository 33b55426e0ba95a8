import { custody, workingDay } from '@autoinvest/contract/operations'

import type { Routes } from '../../../http/api.ts'
import { STAFF_READS } from '../../../http/staff-action.ts'
import { readCustody } from './dealing.ts'
import { readWorkingDay } from './working-day.ts'

export const todayRoutes: Routes = (api, ctx) => {
  api.get(
    '/staff/today',
    {
      config: STAFF_READS,
      schema: {
        summary: 'The last run, and the age of prices and rates',
        response: { 200: workingDay },
      },
    },
    () => readWorkingDay(ctx)
  )

  api.get(
    '/staff/custody',
    {
      config: STAFF_READS,
      schema: {
        summary: 'What the bank and the custodian should hold',
        response: { 200: custody },
      },
    },
    () => readCustody(ctx)
  )
}
