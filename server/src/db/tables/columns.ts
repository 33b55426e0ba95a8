import type { ColumnType } from 'kysely'

/** Read as a value, and written as the text of `JSON.stringify`. */
export type Json<T> = ColumnType<T, string, string>
