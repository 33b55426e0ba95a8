import type { MigrationManifest, PersistedState } from 'redux-persist'

/** Raise this, and add a migration, whenever a stored shape changes. */
export const STORED_VERSION = 3

type Version1 = PersistedState & {
  dashboard?: { last: { goals: object[] } | null }
}

/** Home shows no yearly return and no mix until the server has answered. */
function addReturnAndMix(state: PersistedState): PersistedState {
  const last = (state as Version1 | undefined)?.dashboard?.last
  if (!last) return state
  const goals = last.goals.map(goal => ({ ...goal, yearlyReturn: null }))
  const dashboard = { last: { ...last, goals, yearlyReturn: null, mix: [] } }
  return { ...state, dashboard } as PersistedState
}

/** Nobody had moved money between goals yet. */
function addMoves(state: PersistedState): PersistedState {
  const last = (state as Version1 | undefined)?.dashboard?.last
  if (!last) return state
  const goals = last.goals.map(goal => ({ ...goal, movedCzk: '0.00' }))
  const dashboard = { last: { ...last, goals, movedCzk: '0.00' } }
  return { ...state, dashboard } as PersistedState
}

export const migrations: MigrationManifest = {
  // Nothing stored without a version is ours to trust.
  1: () => undefined,
  2: addReturnAndMix,
  3: addMoves,
}
