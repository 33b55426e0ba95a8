import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'

import { persistor, store } from '@/store'
import { endSession } from '@/store/session'

import { usePhoneApp } from './app'
import { phone } from './fakes'

const app = usePhoneApp('--now', '2027-03-01T09:00:00Z')

const balance = () => screen.getByTestId('balance')
const invest = () => screen.getByRole('button', { name: 'Invest' })

async function openFundedDashboard() {
  const client = await app.sandbox.newClient()
  const goal = await client.newGoal(5000)
  await app.launch(client)
  expect(await screen.findByTestId('balance')).toHaveTextContent(/^5,000.00/)
  return { client, goal }
}

test('acceptance 10: offline, the cached dashboard shows with its label and Invest is disabled', async () => {
  await openFundedDashboard()
  expect(invest()).toBeEnabled()

  await app.setOnline(false)
  await app.relaunch()

  await screen.findByText(/^Offline, as of 1 Mar 2027 10:0\d$/)
  expect(balance()).toHaveTextContent(/^5,000.00/)
  expect(invest()).toBeDisabled()
  expect(screen.getByRole('button', { name: 'New goal' })).toBeDisabled()

  await app.setOnline(true)
  await waitFor(() => expect(invest()).toBeEnabled())
  expect(screen.queryByText(/^Offline/)).toBeNull()
})

test('acceptance 12: pulling to refresh updates the value and the "as of" time', async () => {
  const { goal } = await openFundedDashboard()
  expect(screen.getByTestId('as-of')).toHaveTextContent(/2027 10:0\d/)
  await app.sandbox.post('/sandbox/advance', { minutes: 120 })
  await app.sandbox.payIn(goal, 700)

  const { refreshControl } = screen.getByTestId('page-scroll').props
  await act(async () => refreshControl.props.onRefresh())

  await waitFor(() => expect(balance()).toHaveTextContent(/^5,700.00/))
  expect(screen.getByTestId('as-of')).toHaveTextContent(/2027 12:0\d/)
})

test('offline, another range brings back no older balance', async () => {
  const { goal } = await openFundedDashboard()
  const refresh = () =>
    act(async () =>
      screen.getByTestId('page-scroll').props.refreshControl.props.onRefresh()
    )
  const choose = async (name: RegExp) =>
    fireEvent.press(await screen.findByRole('radio', { name }))
  await app.sandbox.advance(2)
  await refresh()
  await choose(/^1M/)
  await screen.findByText('Gain in the last month')
  await app.sandbox.payIn(goal, 700)
  await refresh()
  await waitFor(() => expect(balance()).toHaveTextContent(/^5,[67]/))
  const latest = store.getState().dashboard.last

  await app.setOnline(false)
  await choose(/^All/)

  await screen.findByRole('radio', { name: /^1M/, checked: true })
  expect(balance()).toHaveTextContent(/^5,[67]/)
  expect(store.getState().dashboard.last).toEqual(latest)
})

test('signing out removes the cached dashboard and the tokens, also offline', async () => {
  await openFundedDashboard()
  const stored = () => AsyncStorage.getItem('persist:autoinvest')
  await persistor.flush()
  expect(await stored()).toContain('5000.00')
  const [refreshToken] = phone.keychain.values()
  expect(await stored()).not.toContain(refreshToken)

  await app.setOnline(false)
  await act(endSession)

  await screen.findByRole('button', { name: 'Create an account' })
  expect(await stored()).not.toMatch(/5000.00|Střecha|@/)
  expect(phone.keychain.size).toBe(0)
})

test('one client never sees what was cached for another', async () => {
  await openFundedDashboard()
  await screen.unmount()
  await app.setOnline(false)

  await app.launch(await app.sandbox.newClient())

  await screen.findByText('This could not be loaded')
  expect(screen.queryByTestId('balance')).toBeNull()
  await app.setOnline(true)
  await screen.findByRole('button', { name: 'Create your first goal' })
})
