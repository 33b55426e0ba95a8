import { type ReactElement, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Linking } from 'react-native'
import { WebView } from 'react-native-webview'
import type { WebViewErrorEvent } from 'react-native-webview/lib/WebViewTypes'
import styled from 'styled-components/native'

import { Banner } from '@/components/common/banner'
import { Button } from '@/components/common/button'
import { readCheckoutLink } from '@/lib/utils/checkout-link'

export interface CheckoutProps {
  url: string
  /** The saver is back. That says nothing about whether she has paid. */
  onClose: () => void
}

/** Trouble is told above the page, as a toast would lie under the checkout's modal. */
export function CheckoutView({ url, onClose }: CheckoutProps): ReactElement {
  const { t } = useTranslation('money')
  const view = useRef<WebView>(null)
  const [load, setLoad] = useState({ count: 0, uri: url })
  const [trouble, setTrouble] = useState<'noApp' | 'unreachable' | null>(null)

  /** In a new web view, since Android cannot reuse one whose process has died. */
  function open(uri: string): void {
    setTrouble(null)
    setLoad(({ count }) => ({ count: count + 1, uri }))
  }
  const reopen = (): void => open(url)

  // Only iOS says which frame asks.
  function staysInside({
    url: next,
    isTopFrame = true,
  }: {
    url: string
    isTopFrame?: boolean
  }): boolean {
    const link = readCheckoutLink(next, isTopFrame)
    if (isTopFrame) setTrouble(null)
    if (link.leads === 'back') onClose()
    if (link.leads === 'app')
      Linking.openURL(link.url).catch(() =>
        link.fallback ? open(link.fallback) : setTrouble('noApp')
      )
    return link.leads === 'inside'
  }

  function onError(event: WebViewErrorEvent): void {
    // Keeps the library from hiding the page behind its own English message.
    event.preventDefault()
    const { leads } = readCheckoutLink(event.nativeEvent.url || url, true)
    if (leads === 'inside') setTrouble('unreachable')
    else if (leads === 'back') onClose()
    // Android waits 250 ms for our answer, then tries to load an app's link itself.
    else view.current?.goBack()
  }

  return (
    <>
      {trouble && (
        <Trouble>
          <Banner tone="danger" message={t(`checkout.${trouble}`)}>
            {trouble === 'unreachable' && (
              <Button label={t('checkout.reload')} compact onPress={reopen} />
            )}
          </Banner>
        </Trouble>
      )}
      <ProviderPage
        key={load.count}
        ref={view}
        testID="checkout"
        source={{ uri: load.uri }}
        originWhitelist={['*']}
        startInLoadingState
        renderLoading={trouble ? () => <></> : undefined}
        onShouldStartLoadWithRequest={staysInside}
        onError={onError}
        onContentProcessDidTerminate={reopen}
        onRenderProcessGone={reopen}
      />
    </>
  )
}

const Trouble = styled.View`
  padding: ${({ theme }) => theme.space.md}px;
`

const ProviderPage = styled(WebView)`
  flex: 1;
  background-color: ${({ theme }) => theme.colors.section};
`
