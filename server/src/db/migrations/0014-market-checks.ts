export const marketChecks: string[] = []
