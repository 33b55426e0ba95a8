import type { MigrationManifest, PersistedState } from 'redux-persist'

/** Raise this, and add a migration, whenever a stored shape changes. */
export const STORED_VERSION = 2

type Version1 = PersistedState & {
  dashboard?: { last: { goals: object[] } | null }
}

/** Home shows no yearly return and no mix until the server has answered. */
function addNewFigures(state: PersistedState): PersistedState {
  const last = (state as Version1 | undefined)?.dashboard?.last
  if (!last) return state
  const figures = { yearlyReturn: null, movedCzk: '0.00' }
  const goals = last.goals.map(goal => ({ ...goal, ...figures }))
  const dashboard = { last: { ...last, ...figures, goals, mix: [] } }
  return { ...state, dashboard } as PersistedState
}

export const migrations: MigrationManifest = {
  // Nothing stored without a version is ours to trust.
  1: () => undefined,
  2: addNewFigures,
}
