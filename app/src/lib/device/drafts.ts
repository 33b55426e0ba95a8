export interface Drafts {
  read: (name: string) => unknown
  keep: (name: string, value: unknown) => void
  drop: (name: string) => void
}

/** A phone app is never reloaded, so a screen's own state is enough there. */
export const drafts: Drafts = {
  read: () => undefined,
  keep: () => {},
  drop: () => {},
}
