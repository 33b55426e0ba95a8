export const haptics = {
  tick: (): void => {},
  success: (): void => {},
}
