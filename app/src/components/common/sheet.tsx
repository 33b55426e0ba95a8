import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet'
import { type ReactElement, useEffect, useRef } from 'react'
import { BackHandler } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useTheme } from 'styled-components/native'

import { useInFront } from '@/hooks/use-in-front'

import { SheetBody, type SheetProps } from './sheet-body'

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} />
  )
}

function OpenSheet(props: Omit<SheetProps, 'visible'>): ReactElement {
  const { colors, radius } = useTheme()
  const { top, bottom } = useSafeAreaInsets()
  const sheet = useRef<BottomSheetModal>(null)
  // The library also reports the dismissal that follows the parent's own closing.
  const wanted = useRef(true)

  useEffect(() => {
    const modal = sheet.current
    wanted.current = true
    modal?.present()
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      modal?.dismiss()
      return true
    })
    return () => {
      wanted.current = false
      back.remove()
    }
  }, [])

  return (
    <BottomSheetModal
      ref={sheet}
      accessible={false}
      stackBehavior="push"
      topInset={top}
      onDismiss={() => wanted.current && props.onClose()}
      backdropComponent={Backdrop}
      backgroundStyle={{
        backgroundColor: colors.section,
        borderRadius: radius.sheet,
      }}
      handleIndicatorStyle={{ backgroundColor: colors.selected }}
    >
      <BottomSheetScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: bottom }}
      >
        <SheetBody {...props} />
      </BottomSheetScrollView>
    </BottomSheetModal>
  )
}

/** Details or choices that slide up. For text fields, use a `Dialog`. */
export function Sheet({ visible, ...props }: SheetProps): ReactElement | null {
  const inFront = useInFront()
  return visible && inFront ? <OpenSheet {...props} /> : null
}
