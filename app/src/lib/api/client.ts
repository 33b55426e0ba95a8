import { createApi } from './create-api'
import { accessToken } from './tokens'

let ended = (): void => {}

/** Sets what happens once the server refuses to renew the sign-in. */
export function whenSignInEnds(listener: () => void): void {
  ended = listener
}

/** The saver's API client. */
export const api = createApi({
  token: accessToken,
  renew: accessToken,
  onEnded: () => ended(),
})
