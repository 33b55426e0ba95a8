import { today } from '../context.ts'
import { isHouseEven, makeTickets } from '../features/office/broker/cut-off.ts'
import type { Job } from './job.ts'

export const ticketsJob: Job = {
  name: 'tickets',
  dueAt: '16:00',
  nextDueOn: async ctx => ((await isHouseEven(ctx.db)) ? null : today(ctx)),
  everyMinutes: 1,
  run: makeTickets,
}
