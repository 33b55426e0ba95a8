import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'

import { endSession } from '@/store/session'

import { usePhoneApp } from './app'
import { files, shared } from './files'

// Nothing is laid out here, so the list is told that it is tall.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height: number) => () => ({ x: 0, y: 0, width: 390, height })
  return {
    ...jest.requireActual(
      '@shopify/flash-list/dist/recyclerview/utils/measureLayout'
    ),
    measureParentSize: box(900),
    measureFirstChildLayout: box(900),
    measureItemLayout: box(60),
  }
})

const app = usePhoneApp('--now', '2027-03-30T09:00:00Z')

const startOf = (uri: string) =>
  Buffer.from(files.get(uri)!).toString('utf8', 0, 5)

test('a row opens in a sheet, a statement opens and is shared, and signing out removes its file', async () => {
  const client = await app.sandbox.newClient()
  await client.newGoal(5000)
  await app.sandbox.advance(6)
  await app.launch(client)
  await fireEvent.press(await screen.findByText('Activity'))

  await fireEvent.press(await screen.findByText('Deposit'))
  await screen.findByText(/^Your money arrived by bank transfer/)
  expect(screen.getAllByTestId('trade').length).toBeGreaterThan(3)
  await fireEvent.press(screen.getByLabelText('Close'))

  await fireEvent.press(
    await screen.findByLabelText('Statement for March 2027')
  )
  const { uri } = (await screen.findByTestId('pdf')).props.source
  expect(startOf(uri)).toBe('%PDF-')
  await fireEvent.press(screen.getByLabelText('Share'))
  await waitFor(() =>
    expect(shared).toEqual([{ uri, mimeType: 'application/pdf' }])
  )

  await act(endSession)
  expect(files.size).toBe(0)
})
