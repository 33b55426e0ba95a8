export interface QueueSize {
  count: number
  /** When the item that has waited longest arrived. */
  oldest: Date | null
}
