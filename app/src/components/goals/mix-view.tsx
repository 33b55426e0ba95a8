import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import styled, { useTheme } from 'styled-components/native'

import { exposureName } from '@autoinvest/contract/fund-words'
import { type Kind, KINDS, wholePercents } from '@autoinvest/core/advice/mix'
import { sumBy } from '@autoinvest/core/money/decimal'

import { Toggle } from '@/components/common/chips'
import { Icon } from '@/components/common/icon'
import { Column, Row } from '@/components/common/layout'
import { ListRow } from '@/components/common/rows'
import { Text } from '@/components/common/text'
import { useAdvice } from '@/hooks/data/use-advice'
import { useFormat } from '@/hooks/use-format'
import { kindColor } from '@/lib/theme'

import { Donut, type Slice } from './donut'
import { exposureOf, FundSheet } from './fund-sheet'

/** A fund or the cash. */
export interface MixLine {
  isin: string | null
  kind: Kind
  amount: bigint
  planned?: number
}

interface Props {
  lines: MixLine[]
  /** The lines are parts of 100 Kč, not a goal's real money. */
  ofHundred?: boolean
}

type Part = Omit<Slice, 'caption' | 'percent'>

/** Funds of one kind are paler and paler shades of its colour. */
const SHADES = [1, 0.65, 0.38, 0.22, 0.82]

/** Opaque, because the chosen slice is drawn twice. */
function blend(ink: string, ground: string, strength: number): string {
  const channel = (color: string, at: number): number =>
    parseInt(color.slice(at, at + 2), 16)
  const mixed = [1, 3, 5].map(at =>
    Math.round(
      channel(ink, at) * strength + channel(ground, at) * (1 - strength)
    )
  )
  return `#${mixed.map(value => value.toString(16).padStart(2, '0')).join('')}`
}

export function MixView({ lines, ofHundred }: Props): ReactElement {
  const { t } = useTranslation(['goals', 'common'])
  const theme = useTheme()
  const format = useFormat()
  const { funds } = useAdvice()
  const [view, setView] = useState<'kinds' | 'funds'>('kinds')
  const [chosenKey, setChosenKey] = useState('')
  const [sheetOpen, setSheetOpen] = useState(false)

  const total = lines.reduce((sum, line) => sum + Number(line.amount), 0)
  const sliceOf = (kind: Kind, group: MixLine[]): Part => {
    const amount = sumBy(group, line => line.amount)
    const words = kind === 'cash' && !ofHundred ? 'waiting' : kind
    return {
      key: kind,
      label: t(`common:kind.${words}`),
      hint: t(`common:kindHint.${words}`),
      color: kindColor(theme, kind),
      share: Number(amount) / total,
      figure: format.money(amount),
      planned: ofHundred
        ? undefined
        : group.reduce((sum, line) => sum + (line.planned ?? 0), 0),
    }
  }
  const parts = KINDS.flatMap(kind => {
    const group = lines.filter(
      line => line.kind === kind && (line.amount > 0n || line.planned)
    )
    if (group.length === 0) return []
    if (view === 'kinds' || kind === 'cash') return sliceOf(kind, group)
    return group.map((line, index): Part => {
      const slice = sliceOf(kind, [line])
      const fund = funds.get(line.isin!)!
      return {
        ...slice,
        key: fund.isin,
        label: exposureName(exposureOf(fund), format.language) ?? fund.name,
        hint: undefined,
        color: blend(
          slice.color,
          theme.colors.onButton,
          SHADES[index % SHADES.length]!
        ),
      }
    })
  })
  // Rounded together, so that each column totals 100.
  const held = wholePercents(parts.map(part => part.share))
  const aimed = wholePercents(parts.map(part => part.planned ?? 0))
  const slices = parts.map((part, index): Slice => {
    const share = format.percent(held[index]! / 100)
    const planned = format.percent(aimed[index]! / 100)
    return {
      ...part,
      percent: held[index]!,
      caption: ofHundred ? t('mix.ofHundred') : t('mix.ofGoal', { share }),
      hint: part.planned ? t('mix.planned', { share, planned }) : part.hint,
    }
  })
  const chosen =
    slices.find(slice => slice.key === chosenKey) ??
    slices.find(slice => slice.share > 0)!
  const fund = funds.get(chosen.key)

  return (
    <>
      <Toggle
        label={t('mix.view')}
        options={[
          { value: 'kinds', label: t('mix.kinds'), icon: 'pie-chart' },
          { value: 'funds', label: t('mix.funds'), icon: 'layers' },
        ]}
        value={view}
        onChange={setView}
      />
      <Donut
        slices={slices}
        chosen={chosen}
        onChoose={slice => setChosenKey(slice.key)}
      />
      <Column gap="none">
        {slices.map(slice => (
          <SliceRow
            key={slice.key}
            slice={slice}
            opens={funds.has(slice.key)}
            onPress={() => {
              setChosenKey(slice.key)
              setSheetOpen(funds.has(slice.key))
            }}
          />
        ))}
      </Column>
      {fund && (
        <FundSheet
          fund={fund}
          share={chosen.percent / 100}
          visible={sheetOpen}
          onClose={() => setSheetOpen(false)}
        />
      )}
    </>
  )
}

interface RowProps {
  slice: Slice
  opens: boolean
  onPress: () => void
}

function SliceRow({ slice, opens, onPress }: RowProps): ReactElement {
  return (
    <ListRow
      label={slice.label}
      hint={slice.hint}
      onPress={onPress}
      leading={<Dot style={{ backgroundColor: slice.color }} />}
      trailing={
        <Row gap="xs">
          <Figure variant="strong">{slice.figure}</Figure>
          {opens && <Icon name="chevron-right" size={18} color="idle" />}
        </Row>
      }
    />
  )
}

const Dot = styled.View`
  width: 12px;
  height: 12px;
  border-radius: 6px;
`

const Figure = styled(Text)`
  font-variant: tabular-nums;
`
