import { useWindowDimensions } from 'react-native'

import { size } from '@autoinvest/contract/tokens'

export const useWide = (): boolean => useWindowDimensions().width >= size.wide
