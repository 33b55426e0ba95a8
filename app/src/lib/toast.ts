import Toast from 'react-native-toast-message'

export interface ToastExtras {
  onRetry?: () => void
}

export const toast = {
  success: (message: string): void =>
    Toast.show({ type: 'success', text1: message, visibilityTime: 3000 }),
  error: (message: string, extras: ToastExtras = {}): void =>
    Toast.show({
      type: 'error',
      text1: message,
      visibilityTime: 8000,
      props: extras,
    }),
  hide: (): void => Toast.hide(),
}
