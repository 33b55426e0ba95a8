import type { ReactElement } from 'react'
import { Pressable } from 'react-native'
import { Switch } from 'react-native-paper'
import { useTheme } from 'styled-components/native'

import { Row } from './layout'
import { ListRow, type ListRowProps } from './rows'

interface SwitchRowProps extends Pick<
  ListRowProps,
  'label' | 'hint' | 'icon' | 'disabled'
> {
  value: boolean
  onChange: (value: boolean) => void
}

export function SwitchRow({
  value,
  onChange,
  disabled,
  ...row
}: SwitchRowProps): ReactElement {
  const { colors } = useTheme()
  return (
    <Row>
      {/* The words widen the touch target; the switch is the one control. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => !disabled && onChange(!value)}
        style={{ flex: 1 }}
      >
        <ListRow {...row} />
      </Pressable>
      <Switch
        aria-label={row.label}
        value={value}
        disabled={disabled}
        onValueChange={onChange}
        color={colors.button}
      />
    </Row>
  )
}
