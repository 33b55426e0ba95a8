import { type Share, WHOLE } from '@autoinvest/core/money/amounts'
import { formatScaled, sumBy } from '@autoinvest/core/money/decimal'
import { FAMILIES, type Family } from '@autoinvest/core/portfolio/fund'
import { FileError, shown } from '../file-error.ts'
import { decimalReader, scaled } from '../numbers.ts'
import { readTable } from '../table.ts'
import {
  columnOf,
  distinct,
  isinOf,
  type Lined,
  oneOf,
  utf8,
} from '../cells.ts'

export interface ModelRows {
  family: Family
  riskLevel: number
  weights: Lined<{ isin: string; weight: Share }>[]
}

const HEADINGS = {
  family: ['family'],
  riskLevel: ['riskLevel'],
  isin: ['isin'],
  weight: ['weight', 'váha'],
}

function riskLevelOf(cell: string, line: number): number {
  if (/^[1-5]([.,]0+)?$/.test(cell)) return Number(cell[0])
  throw new FileError(
    {
      cs: `Úroveň rizika „${shown(cell)}“ není 1 až 5.`,
      en: `The risk level "${shown(cell)}" is not 1 to 5.`,
    },
    line
  )
}

export function readModels(bytes: Uint8Array): Lined<ModelRows>[] {
  const table = readTable(utf8(bytes), HEADINGS)
  const decimal = decimalReader(columnOf(table, 'weight'), table.delimiter)
  const rows = table.rows.map(({ line, cells }) => {
    const family = oneOf(FAMILIES, cells.family, line)
    const riskLevel = riskLevelOf(cells.riskLevel, line)
    const weight = scaled(decimal(cells.weight, line), 6)
    if (weight < 0n || weight > WHOLE) {
      throw new FileError(
        {
          cs: `Váha „${cells.weight}“ není mezi 0 a 1. Zapište 12 % jako 0,12, nebo se znakem procenta.`,
          en: `The weight "${cells.weight}" is not between 0 and 1. Write 12 % as 0.12, or with its percent sign.`,
        },
        line
      )
    }
    return { line, family, riskLevel, isin: isinOf(cells.isin, line), weight }
  })

  const models = new Map<string, Lined<ModelRows>>()
  for (const { family, riskLevel, ...weight } of distinct(
    rows,
    row => `${row.family} ${row.riskLevel} ${row.isin}`
  )) {
    const name = `${family} ${riskLevel}`
    const { line } = weight
    const model = models.get(name) ?? { line, family, riskLevel, weights: [] }
    if (weight.weight > 0n) model.weights.push(weight)
    models.set(name, model)
  }
  for (const [name, model] of models) {
    const total = sumBy(model.weights, ({ weight }) => weight)
    if (total === WHOLE) continue
    const percent = formatScaled(total, 4, 0)
    throw new FileError(
      {
        cs: `Váhy modelu ${name} dávají ${percent.replace('.', ',')} %, ne 100 %.`,
        en: `The weights of the model ${name} total ${percent} %, not 100 %.`,
      },
      model.line
    )
  }
  return [...models.values()]
}
