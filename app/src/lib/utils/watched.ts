export interface Watched<Value> {
  get: () => Value
  set: (value: Value) => void
  watch: (listener: () => void) => () => void
}

/** A value that must stay out of the stored state, in the shape that `useSyncExternalStore` reads. */
export function watched<Value>(initial: Value): Watched<Value> {
  const listeners = new Set<() => void>()
  let current = initial
  return {
    get: () => current,
    set(value) {
      current = value
      listeners.forEach(listener => listener())
    },
    watch(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
  }
}
