export const targets: string[] = []
