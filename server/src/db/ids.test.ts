import { expect, test } from 'vitest'

import { bulkId } from './ids.ts'

test('ids are distinct and sort in the order in which they were made', () => {
  const ids = Array.from({ length: 5000 }, bulkId)
  expect([...new Set(ids)].sort()).toEqual(ids)
})
