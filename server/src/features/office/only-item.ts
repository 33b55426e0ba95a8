import type { Page } from '@autoinvest/contract/common'

import { notFound } from '../../problem.ts'

/** The item of a list that was asked about one id. */
export function onlyItem<Item>({ items: [item] }: Page<Item>): Item {
  if (!item) throw notFound()
  return item
}
