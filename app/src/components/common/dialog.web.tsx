import type { ReactElement } from 'react'
import { Modal, ScrollView, View } from 'react-native'
import { useTheme } from 'styled-components/native'

import { useInFront } from '@/hooks/use-in-front'
import { useWide } from '@/hooks/use-wide'

import { SheetBody, type SheetProps } from './sheet-body'
import { Toasts } from './toasts'

/** Holds the focus and closes on Escape. A narrow window gets it as a sheet. */
export function Dialog({ visible, ...props }: SheetProps): ReactElement | null {
  const { colors, radius } = useTheme()
  const wide = useWide()
  const inFront = useInFront()
  if (!visible || !inFront) return null
  return (
    <Modal transparent aria-label={props.title} onRequestClose={props.onClose}>
      <View
        style={{
          flex: 1,
          alignItems: 'center',
          justifyContent: wide ? 'center' : 'flex-end',
        }}
      >
        <div
          // The second half of the double click that opened it does not count.
          onClick={event => event.detail < 2 && props.onClose()}
          style={{ position: 'absolute', inset: 0, background: colors.scrim }}
        />
        <ScrollView
          style={[
            {
              flexGrow: 0,
              width: '100%',
              maxWidth: 520,
              maxHeight: '90%',
              borderWidth: 1,
              borderColor: colors.divider,
              borderRadius: radius.sheet,
              backgroundColor: colors.section,
            },
            !wide && { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
          ]}
        >
          <SheetBody {...props} />
        </ScrollView>
      </View>
      {/* The dialog covers the app's own toasts. */}
      <Toasts />
    </Modal>
  )
}
