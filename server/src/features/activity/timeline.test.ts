import { expect, it } from 'vitest'
import { fund, makeGoal } from '../../../test/funded-goal.ts'
import { useSandbox } from '../../../test/sandbox.ts'
const box = useSandbox()
it('lists a deposit', async () => {
  const client = await box.client()
  const goal = await makeGoal(box, client)
  await fund(box, goal, 1000)
  expect((await client.get('/transactions')).body.items).toHaveLength(1)
})
