import type { ReactElement } from 'react'
import { Switch } from 'react-native-paper'
import styled, { useTheme } from 'styled-components/native'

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
      <Words
        accessible={false}
        tabIndex={-1}
        onPress={() => !disabled && onChange(!value)}
      >
        <ListRow {...row} />
      </Words>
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

const Words = styled.Pressable`
  flex: 1;
`
