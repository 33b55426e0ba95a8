import { screen, userEvent } from '@testing-library/react-native'

import { usePhoneApp } from './app'

const app = usePhoneApp('--now', '2027-03-01T09:00:00Z')

test('a decision opens in a sheet with its reason and its trades', async () => {
  const client = await app.sandbox.newClient()
  const goal = await client.newGoal(10_000)
  await app.sandbox.advance(1)
  await client.patch(`/goals/${goal.id}`, { riskLevel: 4 })
  await app.sandbox.advance(2)
  await app.launch(client)

  await userEvent.press(await screen.findByRole('button', { name: /^Střecha/ }))
  await screen.findByText('Nothing needs doing')
  await userEvent.press(screen.getByRole('button', { name: /^New risk level/ }))

  expect(
    await screen.findByText(
      /^This goal went from risk level 3 to 4, so we sold 2,000 Kč/
    )
  ).toBeOnTheScreen()
  expect(
    screen.getByLabelText('American companies: from 30% to 42%')
  ).toBeOnTheScreen()
})
