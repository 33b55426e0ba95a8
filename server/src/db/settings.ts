import type { Db } from './tables.ts'

/** A global setting, stored as JSON, that has a value before anyone sets it. */
export interface Setting<T> {
  key: string
  initial: T
}

export async function readSetting<T>(
  db: Db,
  { key, initial }: Setting<T>
): Promise<T> {
  const row = await db
    .selectFrom('settings')
    .select('value')
    .where('key', '=', key)
    .executeTakeFirst()
  return row ? (row.value as T) : initial
}

export async function writeSetting<T>(
  db: Db,
  { key }: Setting<T>,
  value: T
): Promise<void> {
  const json = JSON.stringify(value)
  await db
    .insertInto('settings')
    .values({ key, value: json })
    .onConflict(conflict => conflict.column('key').doUpdateSet({ value: json }))
    .execute()
}
