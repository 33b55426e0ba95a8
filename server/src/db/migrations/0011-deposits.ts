export const deposits: string[] = []
