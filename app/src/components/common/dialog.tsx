import type { ReactElement } from 'react'
import { KeyboardAvoidingView, ScrollView } from 'react-native'
import { Modal, Portal } from 'react-native-paper'
import styled, { useTheme } from 'styled-components/native'

import { radius, space } from '@autoinvest/contract/tokens'

import { useInFront } from '@/hooks/use-in-front'

import { SheetBody, type SheetProps } from './sheet-body'

const BOX = {
  alignSelf: 'center',
  width: '90%',
  maxWidth: 480,
  maxHeight: '90%',
  margin: space.lg,
  borderRadius: radius.sheet,
} as const

/** A question or a short form above the screen, clear of the keyboard. */
export function Dialog({ visible, ...props }: SheetProps): ReactElement | null {
  const { colors } = useTheme()
  const inFront = useInFront()
  if (!visible || !inFront) return null
  return (
    <Portal>
      <AboveKeyboard behavior="height">
        <Modal
          visible
          onDismiss={props.onClose}
          contentContainerStyle={[BOX, { backgroundColor: colors.section }]}
        >
          <ScrollView keyboardShouldPersistTaps="handled">
            <SheetBody {...props} />
          </ScrollView>
        </Modal>
      </AboveKeyboard>
    </Portal>
  )
}

const AboveKeyboard = styled(KeyboardAvoidingView)`
  position: absolute;
  inset: 0;
`
