import { HALTED } from '../features/market/trading.ts'
import { RESTORE } from '../features/office/reconciliation/restore.ts'
import { CLOCK_OFFSET } from '../sandbox/clock-offset.ts'

const stored = (key: string): string =>
  `(select value from settings where key = '${key}')`

/**
 * Halts a database that was just loaded, and holds its payments. It is one
 * statement that fits the tables of every release, since migrations come later.
 */
export function markRestored(): string {
  const now = new Date().toISOString()
  const ahead = `coalesce(${stored(CLOCK_OFFSET.key)}::text::float8, 0) * interval '1 ms'`
  // A backup taken while payments were held is as unsure as the one before it.
  const restore = `json_build_object(
    'backupOn', coalesce(
      case when ${stored(RESTORE.key)}->>'holding' = 'true' then (${stored(RESTORE.key)}->>'backupOn')::date end,
      (select max(date) from run_days), '1900-01-01'),
    'restoredOn', (('${now}'::timestamptz + ${ahead}) at time zone 'Europe/Prague')::date,
    'wasHalted', coalesce(${stored(HALTED.key)}, 'false'),
    'holding', true)`
  return `
    with marked as (
      insert into settings values ('${HALTED.key}', 'true'), ('${RESTORE.key}', ${restore})
      on conflict (key) do update set value = excluded.value
    )
    insert into audit_trail (action, subject, detail, at)
    values ('system.restore', 'database', '{}', '${now}')`
}
