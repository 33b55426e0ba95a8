import { act, fireEvent, screen } from '@testing-library/react-native'
import axios from 'axios'

import { enableBiometrics } from '@/store/biometrics'

import { usePhoneApp } from './app'
import { phone } from './fakes'

const app = usePhoneApp('--now', '2027-03-01T09:00:00Z')

const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }))

async function openGoal(crowns) {
  const client = await app.sandbox.newClient()
  const goal = await client.newGoal(crowns)
  await app.sandbox.advance(1)
  await app.launch(client)
  await press(/Střecha/)
  return { client, goal }
}

test('acceptance 8: withdrawing all, confirmed biometrically, sells, pays and closes the goal', async () => {
  const { client, goal } = await openGoal(2000)
  const { password } = client
  const { confirmation } = await client.post('/auth/confirm', { password })
  await act(() => enableBiometrics(confirmation))

  await press('Withdraw')
  await press('All', 'radio')
  await press('Continue')
  await press('Confirm and withdraw')
  await screen.findByText('Your money is on its way')
  expect(phone.prompts).toHaveLength(1)

  await app.sandbox.advance(1)
  await app.sandbox.post('/sandbox/payouts')
  const { refreshControl } = screen.getByTestId('page-scroll').props
  await act(async () => refreshControl.props.onRefresh())
  await screen.findByText('We have sent your money')

  const { items } = await client.get(`/goals/${goal.id}/orders`)
  const sales = items.filter(order => order.reason === 'withdrawal')
  expect(new Set(sales.map(sale => sale.status))).toEqual(new Set(['filled']))
  expect(await client.get(`/goals/${goal.id}`)).toMatchObject({
    status: 'closed',
    valueCzk: '0.00',
  })
})

test('a rooted phone cannot withdraw', async () => {
  phone.rooted = true
  await openGoal(2000)
  await press('Withdraw')
  await press('All', 'radio')
  expect(screen.getByText(/rooted/)).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled()
})

test("the web view closes at the return link, and only the provider's callback pays", async () => {
  const { client } = await openGoal(100)
  await press('Invest')
  await press(/^500/)
  await press('Pay by card')
  const view = (await screen.findByTestId('checkout')).props
  const { headers } = await axios.post(
    view.source.uri,
    { answer: 'pending' },
    { maxRedirects: 0, validateStatus: status => status === 303 }
  )
  const left = headers.location
  const [payment] = (await client.get('/payments')).items
  expect(left).toBe(`autoinvest://payments/${payment.id}`)
  await act(async () => view.onShouldStartLoadWithRequest({ url: left }))
  await screen.findByText('Waiting for your payment')
  expect(screen.queryByTestId('checkout')).toBeNull()

  await app.relaunch()
  await app.sandbox.post(`/sandbox/payments/${payment.id}`, { outcome: 'paid' })
  await screen.findByText('Your payment of 500 Kč has arrived.')
})
