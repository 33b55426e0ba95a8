import { useWindowDimensions } from 'react-native'

import { size } from '@autoinvest/contract/tokens'

export const useWide = (): boolean => useWindowDimensions().width >= size.wide

/** Whether two columns fit beside the side navigation. */
export const useTwoColumns = (): boolean => useWindowDimensions().width >= 1100
