import type { PropsWithChildren, ReactElement } from 'react'
import styled from 'styled-components/native'

import { size, space } from '@autoinvest/contract/tokens'

import { paint } from '@/lib/theme'

interface Props extends PropsWithChildren {
  /** The height of the phone's home bar, where no tab bar covers it. */
  bottomInset: number
}

/** A page's buttons, pinned under its content. */
export function PinnedFooter({ bottomInset, children }: Props): ReactElement {
  return (
    <Bar
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      contentContainerStyle={{ paddingBottom: bottomInset }}
    >
      <Buttons>{children}</Buttons>
    </Bar>
  )
}

/** On a wide screen the buttons follow a form, instead of sitting far below it. */
export const FormFooter = styled.View`
  gap: ${space.sm}px;
  padding: ${space.xl + space.xs}px;
  padding-top: ${space.xs}px;
`

/** With large text it scrolls, so that it never covers the page. */
const Bar = styled.ScrollView`
  flex-grow: 0;
  flex-shrink: 0;
  max-height: 45%;
  border-top-width: 1px;
  border-color: ${paint('divider')};
  background-color: ${paint('section')};
`

const Buttons = styled.View`
  align-self: center;
  gap: ${space.sm}px;
  width: 100%;
  max-width: ${size.column}px;
  padding: ${space.md}px ${space.lg}px;
`
