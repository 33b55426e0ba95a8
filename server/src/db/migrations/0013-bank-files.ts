export const bankFiles: string[] = []
