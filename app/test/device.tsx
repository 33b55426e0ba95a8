/** Fakes of the phone's own modules. Everything else in these tests is real. */
import './hermes'
import 'react-native-gesture-handler/jestSetup'

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock')
)
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
)
jest.mock('react-native-worklets', () => ({
  ...require('react-native-worklets/lib/module/mock'),
  getUIRuntimeHolder: () => ({}),
}))
jest.mock('react-native-reanimated', () =>
  require('react-native-reanimated/mock')
)
jest.mock('@gorhom/bottom-sheet', () => require('@gorhom/bottom-sheet/mock'))
jest.mock('@react-native-community/netinfo', () => require('./fakes').netInfo)
jest.mock('expo-secure-store', () => require('./fakes').secureStore)
jest.mock('expo-local-authentication', () => require('./fakes').sensors)
jest.mock('expo-notifications', () => require('./fakes').notifications)
jest.mock('jail-monkey', () => require('./fakes').jailMonkey)
jest.mock('expo-crypto', () => require('node:crypto'))
jest.mock('expo-haptics')
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker')
jest.mock('react-native-webview', () => {
  const { createElement, useImperativeHandle } = require('react')
  return {
    WebView({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ goBack() {} }))
      return createElement('WebView', props)
    },
  }
})
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en' }],
}))
jest.mock('@/lib/api/address', () => ({
  SERVER_URL: 'http://phone.invalid',
}))
beforeAll(() => require('@/lib/lang').loadAllTexts())

jest.mock('axios', () => require('./network').phoneAxios())
jest.mock('expo-file-system', () => require('./files').fileSystem)
jest.mock('expo-sharing', () => require('./files').sharing)
jest.mock('react-native-pdf', () => require('./files').pdf)
