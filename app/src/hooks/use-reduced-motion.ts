import { useSyncExternalStore } from 'react'
import { AccessibilityInfo } from 'react-native'

import { watched } from '@/lib/utils/watched'

// Nothing moves until the device has said that it may.
const reduced = watched(true)
void AccessibilityInfo.isReduceMotionEnabled().then(reduced.set)
AccessibilityInfo.addEventListener('reduceMotionChanged', reduced.set)

/** Whether the device asks for less motion. */
export const useReducedMotion = (): boolean =>
  useSyncExternalStore(reduced.watch, reduced.get)
