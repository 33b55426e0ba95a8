import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { Linking } from 'react-native'
import { Provider } from 'react-redux'

import { Themed } from '@/components/frame/themed'
import { CheckoutView } from '@/components/money/checkout-view'
import { i18n } from '@/lib/lang'
import { store } from '@/store'

import { expo } from '../app.json'

test('Czech has all its plural forms without the engine’s help', () => {
  const forms = { one: 'rok', few: 'roky', many: 'roku', other: 'let' }
  for (const [form, word] of Object.entries(forms))
    i18n.addResource('cs', 'common', `span_${form}`, word)
  expect(Intl.ListFormat).toBeUndefined()
  expect(
    [1, 2, 4, 1.5, 5].map(count => i18n.t('span', { count, lng: 'cs' }))
  ).toEqual(['rok', 'roky', 'roky', 'roku', 'let'])
})

test('the app asks for no push entitlement', () => {
  const [, options] = expo.plugins.find(
    ([name]) => name === 'expo-notifications'
  )
  expect(options.enableRemoteNotifications).toBe(false)
})

describe('the checkout', () => {
  const URL = 'https://checkout.invalid/pay'
  const [onClose, openURL] = [jest.fn(), jest.mocked(Linking.openURL)]
  const view = () => screen.getByTestId('checkout')

  async function goTo(url, more = {}) {
    let stays
    await act(async () => {
      stays = view().props.onShouldStartLoadWithRequest({ url, ...more })
    })
    return stays
  }
  const failAt = url =>
    fireEvent(view(), 'error', { nativeEvent: { url }, preventDefault() {} })

  beforeEach(async () => {
    onClose.mockReset()
    openURL.mockReset().mockResolvedValue(true)
    await render(
      <Provider store={store}>
        <Themed>
          <CheckoutView url={URL} onClose={onClose} />
        </Themed>
      </Provider>
    )
  })

  test("hands over to a bank's app, from the top frame only", async () => {
    expect(
      await goTo('intent://pay?id=7#Intent;scheme=bank;package=cz.bank;end')
    ).toBe(false)
    await goTo('bank://pay', { isTopFrame: true })
    expect(await goTo('bank://probe', { isTopFrame: false })).toBe(false)
    expect(await goTo('data:text/html,3DS')).toBe(true)
    await goTo('intent:///etc/hosts#Intent;scheme=file;end')
    expect(openURL.mock.calls).toEqual([['bank://pay?id=7'], ['bank://pay']])
    expect(onClose).not.toHaveBeenCalled()
    await goTo('intent://payments/1#Intent;scheme=autoinvest;end')
    expect(onClose).toHaveBeenCalled()
  })

  test('says so on its own screen if the app is missing, or opens the page offered instead', async () => {
    openURL.mockRejectedValue(new Error('No activity'))
    await goTo('bank://pay')
    expect(screen.getByText(/could not be opened/)).toBeOnTheScreen()
    await goTo(
      'intent://pay#Intent;scheme=bank;S.browser_fallback_url=https%3A%2F%2Fbank.invalid%2F%3Fa%3D1;end'
    )
    expect(view().props.source.uri).toBe('https://bank.invalid/?a=1')
  })

  test('outlives a load error and a killed web process', async () => {
    await failAt('bank://pay')
    expect(screen.queryByRole('button')).toBeNull()
    await failAt(URL)
    const failed = view()
    await fireEvent.press(screen.getByRole('button', { name: 'Load it again' }))
    expect(view() === failed).toBe(false)
    for (const death of ['contentProcessDidTerminate', 'renderProcessGone']) {
      const dead = view()
      await fireEvent(dead, death)
      expect(view() === dead).toBe(false)
    }
    expect(onClose).not.toHaveBeenCalled()
  })
})
