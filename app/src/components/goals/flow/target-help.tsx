import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import styled from 'styled-components/native'

import { inCrowns } from '@autoinvest/core/advice/goal'
import { readTypedMoney } from '@autoinvest/core/money/typed'

import { Button } from '@/components/common/button'
import { ChoiceChips } from '@/components/common/chips'
import { Card } from '@/components/common/layout'
import { Text } from '@/components/common/text'
import { Input } from '@/components/common/text-field'
import { typed } from '@/lib/utils/goal-draft'
import { groupAsTyped } from '@/lib/utils/keypad'

/** A target is an amount that she knows, times a count, times `unit`. */
const SUMS = {
  reserve: { counts: [3, 6, 12], usual: 3, unit: 1 },
  house: { counts: [10, 20, 30], usual: 20, unit: 0.01 },
  retirement: { counts: [15, 20, 25], usual: 20, unit: 12 },
}

interface Props {
  type: keyof typeof SUMS
  onTarget: (typed: string) => void
}

export function TargetHelp({ type, onTarget }: Props): ReactElement {
  const { t } = useTranslation('goals')
  const { counts, usual, unit } = SUMS[type]
  const [open, setOpen] = useState(false)
  const [sum, setSum] = useState({ known: '', count: usual })

  function change(changed: typeof sum): void {
    setSum(changed)
    const known = readTypedMoney(changed.known)
    if (known)
      onTarget(typed(Math.round(inCrowns(known) * changed.count * unit)))
  }

  if (!open) {
    return (
      <Link
        label={t('target.help.open')}
        variant="link"
        icon="help"
        compact
        onPress={() => setOpen(true)}
      />
    )
  }
  return (
    <Card>
      <Text>{t(`target.help.${type}.text`)}</Text>
      <Input
        label={t(`target.help.${type}.field`)}
        kind="number"
        suffix="Kč"
        autoFocus
        value={sum.known}
        onChangeText={text =>
          change({ ...sum, known: groupAsTyped(sum.known, text) })
        }
      />
      <ChoiceChips
        label={t('target.help.title')}
        options={counts.map(count => ({
          value: count,
          label: t(`target.help.${type}.choice`, { count }),
        }))}
        value={sum.count}
        onChange={count => change({ ...sum, count })}
      />
    </Card>
  )
}

const Link = styled(Button)`
  margin-vertical: -6px;
`
