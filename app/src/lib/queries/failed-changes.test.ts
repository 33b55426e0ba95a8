import { MutationObserver } from '@tanstack/react-query'
import Toast from 'react-native-toast-message'

import { ApiError } from '@/lib/api/errors'

import { queryClient } from './client'

let shown
jest.spyOn(Toast, 'show').mockImplementation(toast => (shown = toast))
jest.spyOn(Toast, 'hide').mockImplementation(() => (shown = undefined))

function openForm() {
  const sent = jest.fn().mockRejectedValueOnce(new ApiError('timeout', 'Late'))
  const form = new MutationObserver(queryClient, {
    mutationFn: sent,
    gcTime: Infinity,
  })
  const close = form.subscribe(() => {})
  return { sent, close, submit: () => form.mutate().catch(() => {}) }
}
const settled = () => new Promise(resolve => setTimeout(resolve))

test('"Try again" sends once, however often it is tapped', async () => {
  const { sent, submit } = openForm()
  await submit()
  const { onRetry } = shown.props
  onRetry()
  onRetry()
  await settled()
  onRetry()
  await settled()
  expect(sent).toHaveBeenCalledTimes(2)
})

test.each([
  ['submit', 2],
  ['close', 1],
])('"Try again" goes when she chooses to %s the form', async (step, times) => {
  const form = openForm()
  await form.submit()
  const { onRetry } = shown.props
  await form[step]()
  expect(shown).toBeUndefined()
  onRetry()
  await settled()
  expect(form.sent).toHaveBeenCalledTimes(times)
})

test('a failure after the form has closed is told, with nothing to tap', async () => {
  const { submit, close } = openForm()
  const sending = submit()
  close()
  await sending
  expect([shown.text1, shown.props]).toEqual([
    'Late',
    { serial: expect.any(Number) },
  ])
})
