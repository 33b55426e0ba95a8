import styled from 'styled-components/native'

import { Card, Divider } from '@/components/common/layout'

/** A card of `DetailRow`s, which bring their own spacing. */
export const RowsCard = styled(Card)`
  gap: 0;
`

/** The line above a total. */
export const SumLine = styled(Divider)`
  margin: 6px 0;
`
