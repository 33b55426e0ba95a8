import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message'
import styled from 'styled-components/native'

import { toast, type ToastExtras } from '@/lib/toast'

import { Button } from './button'
import { Icon } from './icon'
import { Column } from './layout'
import { Text } from './text'

function Message({
  type,
  text1,
  isVisible,
  props,
}: ToastConfigParams<ToastExtras | undefined>): ReactElement | null {
  const { t } = useTranslation()
  if (!isVisible) return null
  const failed = type === 'error'
  const retry = props?.onRetry
  return (
    <Box key={props?.serial} role="alert">
      <Icon
        name={failed ? 'warning' : 'check-circle'}
        color={failed ? 'loss' : 'gain'}
      />
      <Column gap="none" grow>
        <Text>{text1}</Text>
        {retry && (
          <Button
            label={t('retry')}
            variant="link"
            compact
            onPress={() => {
              toast.hide()
              retry()
            }}
          />
        )}
      </Column>
    </Box>
  )
}

const config: ToastConfig = {
  success: params => <Message {...params} />,
  error: params => <Message {...params} />,
}

/** Draws what `lib/toast` shows. */
export function Toasts(): ReactElement {
  const { top } = useSafeAreaInsets()
  return <Toast config={config} topOffset={top + 4} />
}

const Box = styled.View`
  flex-direction: row;
  align-items: center;
  gap: 12px;
  width: 92%;
  max-width: 480px;
  min-height: 48px;
  padding: 8px 16px;
  border-width: 1px;
  border-color: ${({ theme }) => theme.colors.selected};
  border-radius: ${({ theme }) => theme.radius.card}px;
  background-color: ${({ theme }) => theme.colors.card};
`
