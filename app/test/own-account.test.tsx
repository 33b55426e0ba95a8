import { fireEvent, screen } from '@testing-library/react-native'

import { usePhoneApp } from './app'

const app = usePhoneApp('--now', '2027-03-01T09:00:00Z')

const press = async (name: string | RegExp) =>
  fireEvent.press(await screen.findByRole('button', { name }))
const type = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text)

test('she opens each page of her account, changes her phone, writes to us and leaves', async () => {
  const client = await app.sandbox.newClient()
  await client.newGoal(10_000)
  await app.launch(client)
  await fireEvent.press(await screen.findByText('Settings'))
  async function confirm() {
    await type('Password', client.password)
    await press('Confirm')
  }

  for (const [row, shown] of [
    ['Documents', 'What you have accepted'],
    ['About us', 'Company number'],
    ['Help', 'Can I lose money?'],
    ['Where I am signed in', 'This device'],
    ['Download my data', 'Download the ZIP'],
  ]) {
    await press(row)
    await screen.findByText(shown)
    await press('Back')
  }

  await press('My details')
  await press(/^Phone/)
  await type('New phone number', '777 000 111')
  await press('Save')
  await confirm()
  await screen.findByText('+420777000111')
  await press('Back')

  await press('Messages')
  await type('Your message', 'Goodbye')
  await press('Send')
  await screen.findByText(/^We have your message/)
  await press('Back')

  await press('Close my account')
  await screen.findByText(/^We send you about 10,000/)
  await press('Close the account')
  await confirm()
  await screen.findByText('We are closing your account')
  expect((await client.get('/withdrawals')).items).toHaveLength(1)
})
