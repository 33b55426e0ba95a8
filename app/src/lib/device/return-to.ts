import { Platform } from 'react-native'

import type { ReturnTo } from '@autoinvest/contract/payments'

/** Where a checkout must send the saver back to. */
export const returnTo: ReturnTo = Platform.OS === 'web' ? 'web' : 'app'
