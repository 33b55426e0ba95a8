import { setStringAsync } from 'expo-clipboard'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import styled from 'styled-components/native'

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
    <Line>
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
    </Line>
  )
}

const Line = styled(Row)`
  padding-vertical: 6px;
`
