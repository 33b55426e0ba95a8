import {
  correction,
  correctionDryRun,
  newCorrection,
} from '@autoinvest/contract/corrections'
import * as z from 'zod'

import type { Routes } from '../../../http/api.ts'
import { STAFF_READS, staffAction } from '../../../http/staff-action.ts'
import { audit } from '../../people/staff/audit.ts'
import { touching } from '../../people/staff/touched.ts'
import { addTwoPersonRoute } from '../proposals/two-person-route.ts'
import { recordCorrection, showCorrection } from './record.ts'
import { listCorrections, tryCorrection } from './report.ts'

export const correctionRoutes: Routes = (api, outer) => {
  api.get(
    '/staff/corrections',
    {
      config: STAFF_READS,
      schema: {
        summary: 'The latest corrections, and what each has done',
        response: { 200: z.object({ items: z.array(correction) }) },
      },
    },
    async () => ({ items: await listCorrections(outer) })
  )

  api.post(
    '/staff/corrections/dry-run',
    {
      config: staffAction(['operator'], 'correction.dry-run'),
      schema: {
        summary: 'Who would gain and lose by a correction',
        body: newCorrection,
        response: { 200: correctionDryRun },
      },
    },
    async ({ body, staffId }) => {
      const tried = await tryCorrection(outer, body)
      const { code, date, is, goals } = tried
      const named = touching.goals(goals.map(goal => goal.goalId))
      await audit(outer, staffId, 'correction.dry-run', code, named, {
        date,
        is,
      })
      return tried
    }
  )

  addTwoPersonRoute(api, outer, {
    method: 'POST',
    url: '/staff/corrections',
    roles: ['operator'],
    audits: ['correction.close', 'correction.rate', 'correction.split'],
    schema: {
      summary: "Correct a day's close, rate or split, against the house",
      body: newCorrection,
      response: { 201: correction },
    },
    show: (ctx, { body }) => showCorrection(ctx, body),
    async run(ctx, { body, staffId }) {
      const id = await recordCorrection(ctx, staffId, body)
      return (await listCorrections(ctx, id))[0]!
    },
  })
}
