import { buffer } from 'node:stream/consumers'

import { palettes } from '@autoinvest/contract/tokens'

import { type Fonts, loadFonts, printable } from './fonts.ts'

const colors = palettes.light

const STYLES = {
  title: { bold: true, size: 18, color: colors.text },
  brand: { bold: true, size: 12, color: colors.accent },
  heading: { bold: true, size: 12, color: colors.text },
  name: { bold: true, size: 10, color: colors.text },
  strong: { bold: true, size: 8, color: colors.text },
  body: { bold: false, size: 8, color: colors.text },
  quiet: { bold: false, size: 8, color: colors.secondary },
  note: { bold: false, size: 7, color: colors.secondary },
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
  #style: Style | null = null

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
    // pdfkit takes a parsed font too, though its types do not say so.
    pdf.registerFont('regular', fonts.regular as never)
    pdf.registerFont('bold', fonts.bold as never)
    return new Paper(pdf, fonts)
  }

  private constructor(pdf: PDFKit.PDFDocument, fonts: Fonts) {
    this.#pdf = pdf
    this.#fonts = fonts
  }

  /** For text that a person typed. */
  printable(text: string): string {
    return printable(text, this.#fonts)
  }

  #use(style: Style): PDFKit.PDFDocument {
    if (style !== this.#style) {
      const { bold, size, color } = STYLES[style]
      this.#pdf.font(bold ? 'bold' : 'regular', size).fillColor(color)
      this.#style = style
    }
    return this.#pdf
  }

  widthOf(text: string, style: Style): number {
    return this.#use(style).widthOfString(text)
  }

  /** Breaks at spaces, and inside a word that is wider than the line. */
  lines(text: string, style: Style, width: number): string[] {
    const pdf = this.#use(style)
    if (pdf.widthOfString(text) <= width) return [text]
    const lines = ['']
    let used = 0
    for (const word of text.split(/(?<= )/)) {
      for (const piece of pdf.widthOfString(word) > width
        ? [...word]
        : [word]) {
        const needs = pdf.widthOfString(piece)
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
    const pdf = this.#use(style)
    lines.forEach((line, index) => {
      const left = right ? x + width - pdf.widthOfString(line) : x
      pdf.text(line, left, y + index * lineHeight(style), { lineBreak: false })
    })
    return y + lines.length * lineHeight(style)
  }

  write(text: string, style: Style, place: Place): number {
    return this.draw(this.lines(text, style, place.width), style, place)
  }

  /** Turns the page unless this much is left on it, and says whether it did. */
  makeRoom(height: number): boolean {
    if (this.y + height <= BOTTOM) return false
    this.#pdf.addPage()
    this.#style = null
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
    this.#pdf.rect(LEFT, y, WIDTH, height).fill(colors[color])
    this.#style = null
  }

  /** Puts the footer and the page number on every page. */
  finish(
    footer: string,
    numbered: (page: number, of: number) => string
  ): Promise<Buffer> {
    const { count } = this.#pdf.bufferedPageRange()
    const place = { x: LEFT, y: BOTTOM + 20, width: WIDTH }
    for (let page = 0; page < count; page++) {
      this.#pdf.switchToPage(page)
      this.band(BOTTOM + 14, 0.5, 'selected')
      this.write(footer, 'note', { ...place, width: WIDTH - 80 })
      this.write(numbered(page + 1, count), 'note', { ...place, right: true })
    }
    this.#pdf.end()
    return buffer(this.#pdf)
  }
}
