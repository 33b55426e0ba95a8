import { buffer } from 'node:stream/consumers'

import { palettes } from '@autoinvest/contract/tokens'

import { type Fonts, loadFonts, printable } from './fonts.ts'
import { Typesetter } from './typesetter.ts'

const colors = palettes.light

/** The PDF operator that chooses each colour. */
const INKS = new Map(
  Object.values(colors).map(hex => {
    const parts = [...Buffer.from(hex.slice(1, 7), 'hex')].map(part =>
      (part / 255).toFixed(3)
    )
    return [hex, `${parts.join(' ')} rg`]
  })
)

const STYLES = {
  title: { font: 'bold', size: 18, color: colors.text },
  brand: { font: 'bold', size: 12, color: colors.accent },
  heading: { font: 'bold', size: 12, color: colors.text },
  name: { font: 'bold', size: 10, color: colors.text },
  strong: { font: 'bold', size: 8, color: colors.text },
  body: { font: 'regular', size: 8, color: colors.text },
  quiet: { font: 'regular', size: 8, color: colors.secondary },
  note: { font: 'regular', size: 7, color: colors.secondary },
} as const
export type Style = keyof typeof STYLES

/** A4, in points. */
const [PAGE_WIDTH, PAGE_HEIGHT] = [595.28, 841.89]
export const LEFT = 42
export const WIDTH = PAGE_WIDTH - 2 * LEFT
const [TOP, BOTTOM] = [46, PAGE_HEIGHT - 58]
const LEADING = 1.36

export const lineHeight = (style: Style): number => STYLES[style].size * LEADING

export interface Place {
  x: number
  y: number
  width: number
  right?: boolean
}

export interface About {
  title: string
  author: string
  language: string
  madeAt: Date
}

/** Pages that are filled from the top down. `y` is where the next thing goes. */
export class Paper {
  y: number = TOP
  readonly #pdf: PDFKit.PDFDocument
  readonly #fonts: Fonts
  readonly #type: Record<keyof Fonts, Typesetter>
  #color: string | null = null
  /** The current page's drawing, which goes to pdfkit in one piece. */
  #operators: string[] = []

  static async start({
    title,
    author,
    language,
    madeAt,
  }: About): Promise<Paper> {
    const { default: Document } = await import('pdfkit')
    const fonts = await loadFonts()
    const pdf = new Document({
      size: 'A4',
      margin: 0,
      font: '',
      bufferPages: true,
      pdfVersion: '1.4',
      lang: language,
      displayTitle: true,
      info: { Title: title, Author: author, CreationDate: madeAt },
    })
    return new Paper(pdf, fonts)
  }

  private constructor(pdf: PDFKit.PDFDocument, fonts: Fonts) {
    this.#pdf = pdf
    this.#fonts = fonts
    this.#type = {
      regular: new Typesetter(pdf, fonts.regular),
      bold: new Typesetter(pdf, fonts.bold),
    }
  }

  /** For text that a person typed. */
  printable(text: string): string {
    return printable(text, this.#fonts)
  }

  #leavePage(): void {
    this.#pdf.page.write(Buffer.from(`${this.#operators.join('\n')}\n`))
    this.#operators = []
    this.#color = null
  }

  #ink(color: string): void {
    if (color !== this.#color) this.#operators.push(INKS.get(color)!)
    this.#color = color
  }

  widthOf(text: string, style: Style): number {
    const { font, size } = STYLES[style]
    return this.#type[font].widthOf(text, size)
  }

  /** Breaks at spaces, and inside a word that is wider than the line. */
  lines(text: string, style: Style, width: number): string[] {
    if (this.widthOf(text, style) <= width) return [text]
    const lines = ['']
    let used = 0
    for (const word of text.split(/(?<= )/)) {
      for (const piece of this.widthOf(word, style) > width
        ? [...word]
        : [word]) {
        const needs = this.widthOf(piece, style)
        if (used + needs > width) {
          lines.push('')
          used = 0
        }
        lines[lines.length - 1] += piece
        used += needs
      }
    }
    return lines.map(line => line.trimEnd())
  }

  /** Draws lines that `lines` gave, and answers where they end. */
  draw(lines: string[], style: Style, { x, y, width, right }: Place): number {
    if (lines.length === 0) return y
    const { font, size, color } = STYLES[style]
    this.#ink(color)
    lines.forEach((line, index) => {
      const left = right ? x + width - this.widthOf(line, style) : x
      this.#operators.push(
        this.#type[font].line(line, size, left, y + index * lineHeight(style))
      )
    })
    return y + lines.length * lineHeight(style)
  }

  write(text: string, style: Style, place: Place): number {
    return this.draw(this.lines(text, style, place.width), style, place)
  }

  /** Turns the page unless this much is left on it, and says whether it did. */
  makeRoom(height: number): boolean {
    if (this.y + height <= BOTTOM) return false
    this.#leavePage()
    this.#pdf.addPage()
    this.y = TOP
    return true
  }

  paragraph(text: string, style: Style = 'body'): void {
    const lines = this.lines(text, style, WIDTH)
    this.makeRoom(lines.length * lineHeight(style))
    this.y = this.draw(lines, style, { x: LEFT, y: this.y, width: WIDTH }) + 4
  }

  /** Never the last thing on a page. */
  heading(text: string, style: Style = 'heading'): void {
    this.y += style === 'heading' ? 16 : 8
    this.makeRoom(84)
    this.paragraph(text, style)
  }

  /** A band across the page, behind what is drawn next. */
  band(y: number, height: number, color: keyof typeof colors): void {
    this.#ink(colors[color])
    this.#operators.push(
      `${LEFT} ${y.toFixed(1)} ${WIDTH} ${height.toFixed(1)} re f`
    )
  }

  /** Puts the footer and the page number on every page. */
  finish(
    footer: string,
    numbered: (page: number, of: number) => string
  ): Promise<Buffer> {
    const { count } = this.#pdf.bufferedPageRange()
    const place = { x: LEFT, y: BOTTOM + 20, width: WIDTH }
    this.#leavePage()
    for (let page = 0; page < count; page++) {
      this.#pdf.switchToPage(page)
      this.band(BOTTOM + 14, 0.5, 'selected')
      this.write(footer, 'note', { ...place, width: WIDTH - 80 })
      this.write(numbered(page + 1, count), 'note', { ...place, right: true })
      this.#leavePage()
    }
    this.#pdf.end()
    return buffer(this.#pdf)
  }
}
