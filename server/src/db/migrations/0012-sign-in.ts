export const signIn: string[] = []
