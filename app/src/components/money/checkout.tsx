import { useIsFocused } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Linking, Modal } from 'react-native'
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context'
import { WebView } from 'react-native-webview'
import { useTheme } from 'styled-components/native'

import { APP_LINK } from '@autoinvest/contract/payments'

import { PageHeader } from '@/components/common/page-header'
import { toast } from '@/lib/toast'

export interface CheckoutProps {
  url: string
  /** The saver is back. That says nothing about whether she has paid. */
  onClose: () => void
}

/** The provider's page, over the whole screen. */
export function Checkout({ url, onClose }: CheckoutProps): ReactElement {
  const { t } = useTranslation('money')
  const { colors } = useTheme()
  // A bank's app may come back by the link, which opens a screen above this.
  const focused = useIsFocused()
  const ground = { flex: 1, backgroundColor: colors.section }

  function staysInside({ url: next }: { url: string }): boolean {
    if (/^(https?|about):/i.test(next)) return true
    if (next.startsWith(APP_LINK)) onClose()
    else Linking.openURL(next).catch(() => toast.error(t('checkout.noApp')))
    return false
  }

  return (
    <Modal visible={focused} animationType="slide" onRequestClose={onClose}>
      <SafeAreaProvider>
        <SafeAreaView style={ground}>
          <PageHeader title={t('checkout.title')} onBack={onClose} />
          <WebView
            testID="checkout"
            source={{ uri: url }}
            originWhitelist={['*']}
            startInLoadingState
            style={ground}
            onShouldStartLoadWithRequest={staysInside}
            onError={({ nativeEvent }) => {
              onClose()
              if (!nativeEvent.url.startsWith(APP_LINK))
                toast.error(t('checkout.unreachable'))
            }}
          />
        </SafeAreaView>
      </SafeAreaProvider>
    </Modal>
  )
}
