import type { ReactElement } from 'react'
import { Modal } from 'react-native'
import styled, { useTheme } from 'styled-components/native'

import { radius } from '@autoinvest/contract/tokens'

import { useCloseOnBack } from '@/hooks/use-close-on-back'
import { useInFront } from '@/hooks/use-in-front'
import { useWide } from '@/hooks/use-wide'
import { paint } from '@/lib/theme'

import { SheetBody, type SheetProps } from './sheet-body'
import { Toasts } from './toasts'

/** Holds the focus and closes on Escape or Back. A narrow window gets it as a sheet. */
export function Dialog({ visible, ...props }: SheetProps): ReactElement | null {
  const { colors } = useTheme()
  const wide = useWide()
  const inFront = useInFront()
  useCloseOnBack(visible && inFront, props.onClose)
  if (!visible || !inFront) return null
  return (
    <Modal transparent aria-label={props.title} onRequestClose={props.onClose}>
      <Stage $wide={wide}>
        <div
          // The second half of the double click that opened it does not count.
          onClick={event => event.detail < 2 && props.onClose()}
          style={{ position: 'absolute', inset: 0, background: colors.scrim }}
        />
        <Box $wide={wide}>
          <SheetBody {...props} />
        </Box>
      </Stage>
      {/* The dialog covers the app's own toasts. */}
      <Toasts />
    </Modal>
  )
}

const Stage = styled.View<{ $wide: boolean }>`
  flex: 1;
  align-items: center;
  justify-content: ${({ $wide }) => ($wide ? 'center' : 'flex-end')};
`

const Box = styled.ScrollView<{ $wide: boolean }>`
  flex-grow: 0;
  width: 100%;
  max-width: 520px;
  max-height: 90%;
  border-width: 1px;
  border-color: ${paint('divider')};
  border-radius: ${radius.sheet}px;
  ${({ $wide }) =>
    !$wide && 'border-bottom-left-radius: 0; border-bottom-right-radius: 0;'}
  background-color: ${paint('section')};
`
