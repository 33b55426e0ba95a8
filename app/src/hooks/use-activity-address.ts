import { FILTER_TYPES } from '@autoinvest/contract/activity-filters'
import {
  type TabNavigationState,
  useNavigation,
} from '@react-navigation/native'
import { useMemo } from 'react'

import type { ActivityFilter } from '@autoinvest/contract/activity'

import type { ScreenProps, TabParams } from '@/types/routes'

import { stepInTab } from './use-go'

type Params = NonNullable<TabParams['Activity']>

/** A change to the address. Undefined removes a part of it. */
export type FilterChange = ActivityFilter & { view?: 'statements' }
export type SheetName = 'type' | 'goal' | 'period' | 'export'

interface Actions {
  change: (wanted: FilterChange) => void
  reset: () => void
  /** Shows a row beside the list. */
  select: (id: string) => void
  /** Shows a row in a sheet. */
  openRow: (id: string) => void
  openSheet: (sheet: SheetName) => void
  close: () => void
}

export interface ActivityAddress extends Actions, Pick<Params, 'id' | 'sheet'> {
  filter: ActivityFilter
  filtered: boolean
  documents: boolean
}

const NO_FILTER = {
  type: undefined,
  goalId: undefined,
  from: undefined,
  to: undefined,
  q: undefined,
}

function actionsOf(navigation: ScreenProps<'Activity'>['navigation']): Actions {
  /** The params of this step and, if it was on this tab, of the one before. */
  function steps(): [now: Params, before?: Params] {
    const { history, routes, index } =
      navigation.getState() as unknown as TabNavigationState<TabParams>
    const [now, before] = [routes[index]!, history.at(-2)]
    return before?.key === now.key
      ? [now.params ?? {}, before.params ?? {}]
      : [now.params ?? {}]
  }

  function open(part: 'id' | 'sheet', value: string): void {
    // A second tap must not need a second Back.
    if (steps()[0][part]) navigation.setParams({ [part]: value })
    else navigation.dispatch(stepInTab({ [part]: value }))
  }

  function close(): void {
    const [now, before] = steps()
    const part = now.sheet ? 'sheet' : 'id'
    if (!now[part]) return
    const closed = { ...now, [part]: undefined }
    const names = Object.keys({ ...before, ...now }) as (keyof Params)[]
    // A sheet that a link or a reload opened has no step to undo.
    if (before && names.every(name => before[name] === closed[name]))
      navigation.goBack()
    else navigation.setParams(closed)
  }

  // The documents have no filter, so choosing either clears the other.
  const change = (wanted: FilterChange): void =>
    navigation.setParams({
      ...(wanted.view && NO_FILTER),
      id: undefined,
      view: undefined,
      sheet: undefined,
      ...wanted,
    })

  return {
    change,
    close,
    reset: () => change(NO_FILTER),
    select: id => navigation.setParams({ id }),
    openRow: id => open('id', id),
    openSheet: sheet => open('sheet', sheet),
  }
}

/** The filter, the view and whatever is open live in the address, so Back closes a sheet. */
export function useActivityAddress(params: Params = {}): ActivityAddress {
  const navigation = useNavigation<ScreenProps<'Activity'>['navigation']>()
  const actions = useMemo(() => actionsOf(navigation), [navigation])
  const { type, goalId, from, to, q, view, id, sheet } = params
  const filter = useMemo<ActivityFilter>(
    () => ({
      type: FILTER_TYPES.find(known => known === type),
      goalId,
      from,
      to,
      q,
    }),
    [type, goalId, from, to, q]
  )
  return {
    ...actions,
    filter,
    filtered: Object.values(filter).some(Boolean),
    documents: view === 'statements',
    id,
    sheet,
  }
}
