import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'

import { refreshAll } from '@/lib/queries/client'
import { store } from '@/store'

import { usePhoneApp } from './app'
import { enrolNewFinger, phone } from './fakes'

const app = usePhoneApp('--now', '2027-03-01T09:00:00Z')

const press = async (name: string | RegExp, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }))
const type = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text)
const toggle = () => screen.findByLabelText('Fingerprint or face')
const home = () =>
  screen.findByRole('button', { name: 'Create your first goal' })
const openSettings = async () =>
  fireEvent.press(await screen.findByText('Settings'))

/** The two platforms' switches name their state differently. */
async function toggleState() {
  const {
    value,
    on = value,
    disabled,
    enabled = !disabled,
  } = (await toggle()).props
  return { on, enabled }
}

async function withBiometrics() {
  const client = await app.sandbox.newClient()
  await app.launch(client)
  await openSettings()
  await waitFor(async () => expect((await toggleState()).enabled).toBe(true))
  await fireEvent(await toggle(), 'valueChange', true)
  await type('Password', client.password)
  await press('Confirm')
  await screen.findByText('Biometrics are on.')
  return client
}

async function signInByPassword({ password }) {
  await type('Password', password)
  await fireEvent(screen.getByLabelText('Password'), 'submitEditing')
  await home()
}

const enabledOnServer = async client =>
  (await client.get('/me')).biometricsEnabled

test('acceptance 9: after a new fingerprint is enrolled, the next launch asks for the password and the toggle is off', async () => {
  const client = await withBiometrics()
  expect((await toggleState()).on).toBe(true)

  enrolNewFinger()
  await app.relaunch()

  await screen.findByText(/fingerprints or faces on this phone have changed/)
  expect(screen.queryByText('Use fingerprint or face')).toBeNull()
  expect(screen.queryByText('Create your first goal')).toBeNull()
  await signInByPassword(client)
  await openSettings()
  expect((await toggleState()).on).toBe(false)
  await waitFor(async () => expect(await enabledOnServer(client)).toBe(false))
})

test('with biometrics on, their token is the only one stored, and it signs in and confirms', async () => {
  await withBiometrics()
  const stored = [...phone.keychain]
  expect(stored.map(([key]) => phone.guarded.has(key))).toEqual([true])

  await app.relaunch()
  await home()
  await openSettings()
  await press(/Account for withdrawals/)
  await press('Show the whole number')

  await screen.findByText('CZ65 0800 0000 1920 0014 5399')
  expect(phone.prompts).toEqual([
    'Sign in',
    expect.stringContaining('account number'),
  ])
  expect([...phone.keychain]).toEqual(stored)
})

test('a cancelled prompt leaves biometrics on and offers the password, and signing out revokes them', async () => {
  const client = await withBiometrics()
  phone.cancelsPrompt = true
  await app.relaunch()
  await screen.findByText('Use fingerprint or face')
  await signInByPassword(client)
  expect([...phone.keychain.keys()]).toEqual(['device-token'])

  await openSettings()
  await press('Sign out')
  await fireEvent.press(
    screen.getAllByRole('button', { name: 'Sign out' }).at(-1)!
  )
  await waitFor(async () => expect(await enabledOnServer(client)).toBe(false))
  expect(phone.keychain.size).toBe(0)
})

test('denied biometrics ask for the password, and work again once allowed', async () => {
  const client = await withBiometrics()
  phone.denied = true
  await app.relaunch()
  await screen.findByText(/cannot be used now/)
  expect(screen.queryByText(/have changed/)).toBeNull()
  await signInByPassword(client)
  expect(await enabledOnServer(client)).toBe(true)

  phone.denied = false
  await app.relaunch()
  await home()
})

test('biometrics cannot be turned on without an enrolled finger, and a rooted phone is warned', async () => {
  Object.assign(phone, { enrolled: false, rooted: true })
  await app.launch(await app.sandbox.newClient())
  await screen.findByText('This phone is not safe')
  await openSettings()
  await screen.findByText(/First add a fingerprint/)
  expect((await toggleState()).enabled).toBe(false)
})

test('a new notice becomes one local notification, unless its topic is off', async () => {
  const client = await app.sandbox.newClient({ kycStatus: 'pending_review' })
  await client.patch('/notices/preferences', { identity: false })
  await app.launch(client)
  await waitFor(() => expect(store.getState().account.lastNoticeId).toBe(''))
  await app.sandbox.post('/sandbox/identity', { email: client.email })
  await client.newGoal(500)

  await act(refreshAll)
  await screen.findByLabelText('Notices, some are new')
  await act(refreshAll)
  expect(phone.notifications).toEqual([
    {
      title: 'Your deposit has arrived',
      body: expect.stringContaining('500'),
      data: { to: 'transaction', id: expect.any(String) },
    },
  ])
})
