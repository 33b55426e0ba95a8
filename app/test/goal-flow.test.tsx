import { fireEvent, screen } from '@testing-library/react-native'

import { usePhoneApp } from './app'

const app = usePhoneApp('--now', '2027-03-01T09:00:00Z')

const tap = async (role: 'button' | 'radio', name: string | RegExp) =>
  fireEvent.press(await screen.findByRole(role, { name }))

test('a goal is made on the phone, and waits unchanged through a lost connection', async () => {
  const client = await app.sandbox.newClient()
  await app.launch(client)
  await tap('button', 'Create your first goal')
  await tap('radio', /^Rainy-day fund/)
  await tap('button', 'Continue')
  await tap('radio', 'Right now')
  for (const key of '5000') await tap('button', key)
  await tap('button', 'Show my plan')
  await tap('radio', /^Mostly crowns/)
  await screen.findByText(/^We advise keeping 80%\sin crowns, because/)

  await app.setOnline(false)
  expect(screen.getByRole('button', { name: 'Save goal' })).toBeDisabled()
  await app.setOnline(true)
  await tap('button', 'Save goal')

  await screen.findByRole('button', { name: /^Invest 5,000\sKč$/ })
  expect((await client.get('/goals')).items).toMatchObject([
    { type: 'reserve', riskLevel: 3, crownShare: '0.8' },
  ])
})
