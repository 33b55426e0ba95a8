/** A phone runs one copy of the app. */
export const tellOtherTabs = (): void => {}

export const shareWithOtherTabs = (_choice: object): void => {}

export const whenOtherTabShares = (
  _listener: (choice: object) => void
): void => {}
