import { useEffect, useEffectEvent } from 'react'

import { persistor } from '@/store'

import type { CheckoutProps } from './checkout-view'

/** Leaves for the provider's page in this tab. Its return link loads the app again. */
export function Checkout({ url, onClose }: CheckoutProps): null {
  const onBack = useEffectEvent(onClose)
  useEffect(() => {
    // The browser's Back button may restore this page just as it was left.
    const onShown = ({ persisted }: PageTransitionEvent): void => {
      if (persisted) onBack()
    }
    addEventListener('pageshow', onShown)
    void persistor.flush().then(() => location.assign(url))
    return () => removeEventListener('pageshow', onShown)
  }, [url])
  return null
}
