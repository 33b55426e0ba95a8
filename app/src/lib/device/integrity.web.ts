export const isRooted = (): boolean => false
