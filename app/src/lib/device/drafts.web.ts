import type { Drafts } from './drafts'

const keyOf = (name: string): string => `draft:${name}`

/** Each tab keeps its own, until it is closed. */
export const drafts: Drafts = {
  read: name => JSON.parse(sessionStorage.getItem(keyOf(name)) ?? 'null'),
  keep: (name, value) =>
    sessionStorage.setItem(keyOf(name), JSON.stringify(value)),
  drop: name => sessionStorage.removeItem(keyOf(name)),
}
