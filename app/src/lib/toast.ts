import { AccessibilityInfo } from 'react-native'
import Toast, { type ToastShowParams } from 'react-native-toast-message'

export interface ToastExtras {
  onRetry?: () => void
  /** Tells a message from the last one with the same words, so that it is announced again. */
  serial?: number
}

let showsFailure = false
let serial = 0

function show(params: ToastShowParams & { text1: string }): void {
  // The last message's timer runs until the next render, and would hide this one.
  Toast.hide()
  Toast.show({ ...params, props: { ...params.props, serial: ++serial } })
  showsFailure = false
  // A phone's screen reader does not notice a new alert by itself.
  AccessibilityInfo.announceForAccessibility(params.text1)
}

const showError = (message: string, props: ToastExtras): void =>
  show({ type: 'error', text1: message, visibilityTime: 8000, props })

export const toast = {
  success: (message: string): void =>
    show({ type: 'success', text1: message, visibilityTime: 3000 }),
  /** Bad news that holds on any screen. */
  error: (message: string): void => showError(message, {}),
  /** A request has failed. The next change, or another screen, takes it away. */
  failure(message: string, extras: ToastExtras = {}): void {
    showError(message, extras)
    showsFailure = true
  },
  dropFailure(): void {
    if (showsFailure) Toast.hide()
    showsFailure = false
  },
  hide: (): void => Toast.hide(),
}
