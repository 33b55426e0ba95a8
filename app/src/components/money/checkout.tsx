import { useIsFocused } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Modal } from 'react-native'
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context'
import styled from 'styled-components/native'

import { PageHeader } from '@/components/common/page-header'

import { CheckoutView, type CheckoutProps } from './checkout-view'

/** The provider's page, over the whole screen. */
export function Checkout(props: CheckoutProps): ReactElement {
  const { t } = useTranslation('money')
  // A bank's app may come back by the link, which opens a screen above this.
  const focused = useIsFocused()
  return (
    <Modal
      visible={focused}
      animationType="slide"
      onRequestClose={props.onClose}
    >
      <SafeAreaProvider>
        <Ground>
          <PageHeader title={t('checkout.title')} onBack={props.onClose} />
          <CheckoutView {...props} />
        </Ground>
      </SafeAreaProvider>
    </Modal>
  )
}

const Ground = styled(SafeAreaView)`
  flex: 1;
  background-color: ${({ theme }) => theme.colors.section};
`
