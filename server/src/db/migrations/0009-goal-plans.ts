export const goalPlans: string[] = []
