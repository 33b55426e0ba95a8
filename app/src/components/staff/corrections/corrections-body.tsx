import type { ReactElement } from 'react'

import { CorrectionList } from './correction-list'
import { FundEvents } from './fund-events'
import { NewCorrection } from './new-correction'

export function CorrectionsBody(): ReactElement {
  return (
    <>
      <NewCorrection />
      <CorrectionList />
      <FundEvents />
    </>
  )
}
