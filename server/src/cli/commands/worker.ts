import { startProcess } from '../production.ts'

export async function worker(): Promise<void> {
  const { ctx, queue } = await startProcess('worker')
  await queue.work(ctx)
  ctx.log.info('working')
}
