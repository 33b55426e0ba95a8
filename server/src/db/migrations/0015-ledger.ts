export const ledger: string[] = []
