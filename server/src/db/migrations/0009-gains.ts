export const gains: string[] = ['books', 'goal_months'].map(
  table =>
    `alter table ${table} alter gains type text using translate(gains::text, '[] ', '')`
)
