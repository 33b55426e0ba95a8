import type { ReactElement } from 'react'
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native'
import { Modal, Portal } from 'react-native-paper'
import { useTheme } from 'styled-components/native'

import { useInFront } from '@/hooks/use-in-front'

import { SheetBody, type SheetProps } from './sheet-body'

/** A question or a short form above the screen, clear of the keyboard. */
export function Dialog({ visible, ...props }: SheetProps): ReactElement | null {
  const { colors, radius, space } = useTheme()
  const inFront = useInFront()
  if (!visible || !inFront) return null
  return (
    <Portal>
      <KeyboardAvoidingView behavior="height" style={StyleSheet.absoluteFill}>
        <Modal
          visible
          onDismiss={props.onClose}
          contentContainerStyle={{
            alignSelf: 'center',
            width: '90%',
            maxWidth: 480,
            maxHeight: '90%',
            margin: space.lg,
            borderRadius: radius.sheet,
            backgroundColor: colors.section,
          }}
        >
          <ScrollView keyboardShouldPersistTaps="handled">
            <SheetBody {...props} />
          </ScrollView>
        </Modal>
      </KeyboardAvoidingView>
    </Portal>
  )
}
