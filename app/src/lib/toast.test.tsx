import { act, render, screen } from '@testing-library/react-native'
import { Text } from 'react-native'
import Toast from 'react-native-toast-message'

import { toast } from './toast'

afterEach(() => jest.useRealTimers())

test('a message that comes just as the last one times out gets its own time', async () => {
  jest.useFakeTimers()
  await render(<Toast config={{ success: Shown, error: Shown }} />)
  await act(async () => toast.success('Saved'))
  await act(async () => jest.advanceTimersByTime(2999))

  await act(async () => {
    toast.error('The payment failed')
    jest.advanceTimersByTime(1)
  })

  await act(async () => jest.advanceTimersByTime(7000))
  expect(screen.queryByText('The payment failed')).not.toBeNull()
  await act(async () => jest.advanceTimersByTime(1000))
  expect(screen.queryByText('The payment failed')).toBeNull()
})

function Shown({ isVisible, text1 }: { isVisible: boolean; text1?: string }) {
  return isVisible ? <Text>{text1}</Text> : null
}
