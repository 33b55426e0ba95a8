import type { MigrationManifest } from 'redux-persist'

/** Raise this, and add a migration, whenever a stored shape changes. */
export const STORED_VERSION = 1

export const migrations: MigrationManifest = {
  // Nothing stored without a version is ours to trust.
  1: () => undefined,
}
