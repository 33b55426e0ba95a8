import { setStringAsync } from 'expo-clipboard'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { haptics } from '@/lib/device/haptics'
import { toast } from '@/lib/toast'

import { IconButton } from './button'
import { Column, Row } from './layout'
import { Text } from './text'

interface Props {
  label: string
  value: string
  /** What is copied, where it differs from what is shown. */
  copyText?: string
}

export function CopyRow({
  label,
  value,
  copyText = value,
}: Props): ReactElement {
  const { t } = useTranslation()

  async function copy(): Promise<void> {
    if (!(await setStringAsync(copyText))) return
    haptics.tick()
    toast.success(t('copied'))
  }

  return (
    <Row style={{ paddingVertical: 6 }}>
      <Column gap="none" grow>
        <Text variant="small" color="secondary">
          {label}
        </Text>
        <Text variant="heading" selectable>
          {value}
        </Text>
      </Column>
      <IconButton
        icon="copy"
        color="accent"
        label={t('copy', { label })}
        onPress={() => void copy()}
      />
    </Row>
  )
}
