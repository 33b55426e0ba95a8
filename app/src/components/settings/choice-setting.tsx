import { type ReactElement, useState } from 'react'

import { ChoiceRows, type ChoicesProps } from '@/components/common/choices'
import type { IconName } from '@/components/common/icon'
import { ListRow } from '@/components/common/rows'
import { Sheet } from '@/components/common/sheet'

/** A row that shows the current choice, and opens the others in a sheet. */
export function ChoiceSetting<Value>({
  icon,
  onChange,
  ...choices
}: ChoicesProps<Value> & { icon: IconName }): ReactElement {
  const [open, setOpen] = useState(false)
  const { label, options, value } = choices
  return (
    <>
      <ListRow
        icon={icon}
        label={label}
        value={options.find(option => option.value === value)?.label}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} title={label} onClose={() => setOpen(false)}>
        <ChoiceRows
          {...choices}
          onChange={chosen => {
            setOpen(false)
            onChange(chosen)
          }}
        />
      </Sheet>
    </>
  )
}
