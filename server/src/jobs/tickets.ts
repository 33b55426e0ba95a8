import { today } from '../context.ts'
import { makeTickets } from '../features/office/broker/cut-off.ts'
import { isHouseEven } from '../features/office/broker/positions.ts'
import type { Job } from './job.ts'

export const ticketsJob: Job = {
  name: 'tickets',
  dueAt: '16:00',
  nextDueOn: async ctx => ((await isHouseEven(ctx.db)) ? null : today(ctx)),
  everyMinutes: 1,
  run: makeTickets,
}
