import { finishReversals } from '../features/office/transfers/reversals.ts'
import type { Job } from './job.ts'

/** After the evening's sales, sees whether they covered each reversed deposit. */
export const reversalsJob: Job = {
  name: 'reversals',
  dueAt: '00:00',
  nextDueOn: async (): Promise<null> => null,
  everyMinutes: 15,
  run: finishReversals,
}
