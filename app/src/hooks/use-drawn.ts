import { useDeferredValue } from 'react'

/** False for a component's first frame, so that what can wait does not delay it. */
export const useDrawn = (): boolean => useDeferredValue(true, false)
