import { AccessibilityInfo } from 'react-native'
import Toast, { type ToastShowParams } from 'react-native-toast-message'

export interface ToastExtras {
  onRetry?: () => void
}

function show(params: ToastShowParams & { text1: string }): void {
  // The last message's timer runs until the next render, and would hide this one.
  Toast.hide()
  Toast.show(params)
  // A phone's screen reader does not notice a new alert by itself.
  AccessibilityInfo.announceForAccessibility(params.text1)
}

export const toast = {
  success: (message: string): void =>
    show({ type: 'success', text1: message, visibilityTime: 3000 }),
  error: (message: string, extras: ToastExtras = {}): void =>
    show({
      type: 'error',
      text1: message,
      visibilityTime: 8000,
      props: extras,
    }),
  hide: (): void => Toast.hide(),
}
