/** A phone keeps no history beyond the navigator's own. */
export const historyEra = (): number => 0

export const forgetHistory = (): void => {}
