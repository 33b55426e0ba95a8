import { page } from '@autoinvest/contract/common'
import {
  byTick,
  byIsin,
  bySlot,
  dryRun,
  dryRunRequest,
  expectedSplit,
  fundApproval,
  fundEdit,
  quarantinedPrice,
  type modelDraft,
  modelSlot,
  newModel,
  priceVerdict,
  publishedModel,
  staffFund,
} from '@autoinvest/contract/staff-market'
import type * as z from 'zod'

import type { Routes } from '../../../http/api.ts'
import { wholePage } from '../../../http/paging.ts'
import { STAFF_READS, staffAction } from '../../../http/staff-action.ts'
import { audit } from '../../people/staff/audit.ts'
import { NO_CLIENT } from '../../people/staff/touched.ts'
import { dryRunRange } from './dry-run.ts'
import { addStandardFunds, editFund, listFunds, setApproval } from './funds.ts'
import { decideOnPrice, expectSplit, listQuarantined } from './quarantine.ts'
import { discardDraft, stated, subjectOf } from './model-drafts.ts'
import { listSlots, publishAsStaff } from './model-slots.ts'
import type { ModelDraft } from '../../market/publish.ts'
import { addTwoPersonRoute } from '../proposals/two-person-route.ts'
import { showModel, showVerdict } from './shown.ts'

const draftOf = ({
  family,
  riskLevel,
  weights,
}: z.output<typeof modelDraft>): ModelDraft => ({
  family,
  riskLevel,
  weights: weights.map(({ isin, percent }) => ({ isin, weight: percent })),
})

export const marketRoutes: Routes = (api, outer) => {
  const funds = { 200: page(staffFund) }
  const quarantine = { 200: page(quarantinedPrice) }

  api.get(
    '/staff/funds',
    {
      config: STAFF_READS,
      schema: { summary: 'Every fund', response: funds },
    },
    () => listFunds(outer).then(wholePage)
  )

  api.post(
    '/staff/funds/standard',
    {
      config: staffAction(['operator'], 'fund.add'),
      schema: {
        summary: 'Add the built-in funds that are missing, unapproved',
        response: funds,
      },
    },
    async ({ staffId }) => {
      await addStandardFunds(outer, staffId)
      return listFunds(outer).then(wholePage)
    }
  )

  api.patch(
    '/staff/funds/:isin',
    {
      config: staffAction(['operator'], 'fund.edit'),
      schema: {
        summary: "Edit a fund's details",
        params: byIsin,
        body: fundEdit,
        response: funds,
      },
    },
    async ({ staffId, params, body }) => {
      await editFund(outer, staffId, params.isin, body)
      return listFunds(outer).then(wholePage)
    }
  )

  api.post(
    '/staff/funds/:isin/approval',
    {
      config: staffAction(['operator'], 'fund.approve', 'fund.unapprove'),
      schema: {
        summary: 'Approve a fund, or withdraw its approval',
        params: byIsin,
        body: fundApproval,
        response: funds,
      },
    },
    async ({ staffId, params, body }) => {
      await setApproval(outer, staffId, params.isin, body)
      return listFunds(outer).then(wholePage)
    }
  )

  api.get(
    '/staff/models',
    {
      config: STAFF_READS,
      schema: {
        summary: "Each model's versions, and the picker's proposals",
        response: { 200: page(modelSlot) },
      },
    },
    () => listSlots(outer).then(wholePage)
  )

  api.post(
    '/staff/models/dry-run',
    {
      config: staffAction(['operator'], 'model.dry-run'),
      schema: {
        summary: 'What a draft model would trade, a range of goals at a time',
        body: dryRunRequest,
        response: { 200: dryRun },
      },
    },
    async ({ staffId, body }) => {
      const sums = await dryRunRange(outer, draftOf(body), body.cursor ?? null)
      if (!body.cursor)
        await audit(
          outer,
          staffId,
          'model.dry-run',
          subjectOf(body),
          NO_CLIENT,
          {
            weights: stated(draftOf(body).weights),
          }
        )
      return sums
    }
  )

  addTwoPersonRoute(api, outer, {
    method: 'POST',
    url: '/staff/models',
    roles: ['operator'],
    audits: ['model.publish'],
    schema: {
      summary: 'Publish a new version of a model',
      body: newModel,
      response: { 200: publishedModel, 201: publishedModel },
    },
    show: (ctx, { body }) => showModel(ctx, draftOf(body), body),
    run: (ctx, { staffId, body }) =>
      publishAsStaff(ctx, staffId, draftOf(body), body),
    status: published => (published.added ? 201 : 200),
  })

  api.delete(
    '/staff/models/:family/:riskLevel/draft',
    {
      config: staffAction(['operator'], 'model.discard'),
      schema: {
        summary: 'Discard an imported model that waits',
        params: bySlot,
        response: { 200: page(modelSlot) },
      },
    },
    async ({ staffId, params }) => {
      await discardDraft(outer, staffId, params)
      return listSlots(outer).then(wholePage)
    }
  )

  api.post(
    '/staff/funds/:isin/expected-splits',
    {
      config: staffAction(['operator'], 'price.expect_split'),
      schema: {
        summary: "Have a fund's close quarantined on the day of a coming split",
        params: byIsin,
        body: expectedSplit,
        response: funds,
      },
    },
    async ({ staffId, params, body }) => {
      await expectSplit(outer, staffId, { ...params, ...body })
      return listFunds(outer).then(wholePage)
    }
  )

  api.get(
    '/staff/held-prices',
    {
      config: STAFF_READS,
      schema: {
        summary:
          'Quarantined closes and rates: they moved too far, or a split was expected',
        response: quarantine,
      },
    },
    () => listQuarantined(outer).then(wholePage)
  )

  addTwoPersonRoute(api, outer, {
    method: 'POST',
    url: '/staff/held-prices/:code/:date',
    roles: ['operator'],
    audits: ['price.confirm', 'price.correct', 'price.split'],
    schema: {
      summary:
        'Confirm a quarantined close or rate, correct it, or record a split',
      params: byTick,
      body: priceVerdict,
      response: quarantine,
    },
    show: (ctx, { params, body }) => showVerdict(ctx, params, body),
    async run(ctx, { staffId, params, body }) {
      await decideOnPrice(ctx, staffId, params, body)
      return listQuarantined(ctx).then(wholePage)
    },
  })
}
