import { useDispatch, useSelector } from 'react-redux'

import type { AppState, store } from '@/store'

export const useAppSelector = useSelector.withTypes<AppState>()
export const useAppDispatch = useDispatch.withTypes<typeof store.dispatch>()

export const useSignedIn = (): boolean =>
  useAppSelector(state => state.session.signedIn)
