import { StackActions, useNavigation, useRoute } from '@react-navigation/native'

/** Each page of the console is a small stack: its list, and one open item. */
export const listRoute = (page: string): string => `${page}/list`
export const itemRoute = (page: string): string => `${page}/item`

type Params = Partial<Record<string, string>>

interface ConsolePlace {
  /** What the address says: an item's `id`, or a list's search. */
  params: Params
  setParams: (params: Params) => void
  /** Opens an item of this page, or of another. */
  openItem: (id: string, page?: string) => void
  openPage: (page: string, params?: Params) => void
  /** Back, which a draft may question. */
  back: () => void
  /** Returns to the list once the item is dealt with, with no question. */
  finish: () => void
}

export function useConsole(): ConsolePlace {
  const navigation = useNavigation()
  const route = useRoute()
  const here = route.name.split('/')[0]!
  const push = (name: string, params: object): void =>
    navigation.dispatch(StackActions.push(name, params))
  return {
    params: (route.params ?? {}) as Params,
    setParams: params => navigation.setParams(params as never),
    openItem: (id, page = here) =>
      page === here
        ? push(itemRoute(page), { id })
        : push(page, { screen: itemRoute(page), params: { id } }),
    openPage: (page, params) => push(page, { screen: listRoute(page), params }),
    back: () => navigation.goBack(),
    finish: () => navigation.dispatch(StackActions.popTo(listRoute(here))),
  }
}
