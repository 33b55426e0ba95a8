import type { Locale } from '@autoinvest/contract/text'

import type { Dealer } from '../../config.ts'
import { LEFT, lineHeight, Paper, type Style, WIDTH } from './paper.ts'

export interface Column {
  title: string
  /** One column may leave it out, and takes what is left. */
  width?: number
  right?: boolean
}

/** Text, or text with a quieter line below it. */
export type Cell = string | readonly [text: string, note: string]

export interface TableRow {
  /** A line across all columns, above the cells: a fund's name needs the width. */
  lead?: string
  cells: Cell[]
  strong?: boolean
}

const [PAD_X, PAD_Y] = [4, 3.5]

/** A row is never split, and the titles repeat on each page. */
export function table(paper: Paper, columns: Column[], rows: TableRow[]): void {
  const rest = columns.reduce((left, { width = 0 }) => left - width, WIDTH)
  let edge = LEFT
  const places = columns.map(({ width = rest, right }) => {
    edge += width
    return { x: edge - width + PAD_X, width: width - 2 * PAD_X, right }
  })

  function measure(
    { lead, cells }: TableRow,
    style: Style
  ): { height: number; draw: () => void } {
    const parts = cells.map((cell, index) => {
      const [text, note] = typeof cell === 'string' ? [cell, ''] : cell
      const place = places[index]!
      return {
        place,
        text: text ? paper.lines(text, style, place.width) : [],
        note: note ? paper.lines(note, 'note', place.width) : [],
      }
    })
    const heights = parts.map(
      ({ text, note }) =>
        text.length * lineHeight(style) + note.length * lineHeight('note')
    )
    const across = { x: LEFT + PAD_X, width: WIDTH - 2 * PAD_X }
    const above = lead ? paper.lines(lead, style, across.width) : []
    const height =
      above.length * lineHeight(style) + Math.max(...heights) + 2 * PAD_Y
    return {
      height,
      draw() {
        const top = paper.draw(above, style, { ...across, y: paper.y + PAD_Y })
        for (const { place, text, note } of parts) {
          const y = paper.draw(text, style, { ...place, y: top })
          paper.draw(note, 'note', { ...place, y })
        }
        paper.y += height
      },
    }
  }

  const titles = measure({ cells: columns.map(column => column.title) }, 'note')
  rows.forEach((given, index) => {
    const row = measure(given, given.strong ? 'strong' : 'body')
    const turned = paper.makeRoom(
      row.height + (index === 0 ? titles.height : 0)
    )
    if (turned || index === 0) {
      paper.band(paper.y, titles.height, 'chip')
      titles.draw()
    }
    row.draw()
    paper.band(paper.y - 0.25, 0.5, 'divider')
  })
  paper.y += 6
}

/** Labelled amounts as a table of one row, or as two where they would not fit unbroken. */
export function amountsRow(
  paper: Paper,
  items: [label: string, value: string][]
): void {
  const widths = items.map(
    ([label, value]) =>
      Math.max(paper.widthOf(label, 'note'), paper.widthOf(value, 'body')) +
      2 * PAD_X +
      1
  )
  const spare = widths.reduce((left, width) => left - width, WIDTH)
  if (spare < 0 && items.length > 1) {
    const half = Math.ceil(items.length / 2)
    amountsRow(paper, items.slice(0, half))
    return amountsRow(paper, items.slice(half))
  }
  table(
    paper,
    items.map(([title], index) => ({
      title,
      width: widths[index]! + spare / items.length,
      right: index > 0,
    })),
    [{ cells: items.map(([, value]) => value) }]
  )
}

/** A few labelled figures side by side on a tinted band. */
export function figures(
  paper: Paper,
  items: [label: string, value: string][]
): void {
  const [height, pad] = [44, 10]
  paper.makeRoom(height)
  paper.band(paper.y, height, 'accentTint')
  const widthsIn = (style: Style): number[] =>
    items.map(([label, value]) =>
      Math.max(paper.widthOf(label, 'note'), paper.widthOf(value, style))
    )
  const gapOf = (widths: number[]): number =>
    widths.reduce((left, width) => left - width, WIDTH - 2 * pad) /
    (items.length - 1)
  const style = gapOf(widthsIn('name')) >= pad ? 'name' : 'strong'
  const widths = widthsIn(style)
  let x = LEFT + pad
  items.forEach(([label, value], index) => {
    const place = { x, y: paper.y + pad, width: widths[index]! }
    const y = paper.draw([label], 'note', place)
    paper.draw([value], style, { ...place, y: y + 2 })
    x += place.width + gapOf(widths)
  })
  paper.y += height + 8
}

export interface Letter {
  language: Locale
  title: string
  dealer: Dealer
  client: { fullName: string; address: string }
  /** Labelled facts beside the client, such as the period. */
  facts: [label: string, value: string][]
  madeAt: Date
}

const WORDS = {
  cs: {
    client: 'Klient',
    companyId: 'IČO',
    page: (page: number, of: number) => `Strana ${page} z ${of}`,
  },
  en: {
    client: 'Client',
    companyId: 'Company ID',
    page: (page: number, of: number) => `Page ${page} of ${of}`,
  },
}

/** A document under the dealer's letterhead; `fill` writes its body. */
export async function letter(
  { language, title, dealer, client, facts, madeAt }: Letter,
  fill: (paper: Paper) => void
): Promise<Buffer> {
  const words = WORDS[language]
  const paper = await Paper.start({
    title,
    author: dealer.name,
    language,
    madeAt,
  })
  const sender = paper.printable(dealer.name)
  const name = paper.printable(client.fullName)
  paper.paragraph(sender, 'brand')
  paper.paragraph(
    paper.printable(
      `${dealer.address} · ${words.companyId} ${dealer.companyId}`
    ),
    'quiet'
  )
  paper.band(paper.y + 4, 1.5, 'accent')
  paper.y += 22
  paper.paragraph(title, 'title')

  const top = paper.y + 6
  const left = { x: LEFT, width: WIDTH * 0.52 }
  let y = paper.write(words.client, 'note', { ...left, y: top })
  y = paper.write(name, 'name', { ...left, y })
  y = paper.write(paper.printable(client.address), 'body', { ...left, y })
  const right = { x: LEFT + WIDTH * 0.58, width: WIDTH * 0.42 }
  const factHeight = lineHeight('body') + 1
  facts.forEach(([label, value], index) => {
    const place = { ...right, y: top + index * factHeight }
    paper.write(label, 'quiet', place)
    paper.write(value, 'body', { ...place, right: true })
  })
  paper.y = Math.max(y, top + facts.length * factHeight) + 4

  fill(paper)
  return paper.finish(`${sender} · ${title} · ${name}`, words.page)
}
