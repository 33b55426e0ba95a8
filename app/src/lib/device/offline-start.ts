/** A phone app starts without a network anyway. */
export function prepareOfflineStart(): void {}
