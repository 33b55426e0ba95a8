import styled from 'styled-components/native'

import { Button } from './button'

/** Shares a row that wraps, and takes one of its own when the text is large. */
export const SharingButton = styled(Button)`
  flex-grow: 1;
`
