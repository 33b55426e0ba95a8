import type { Font } from 'fontkit'

import type { Face } from './fonts.ts'

/** pdfkit's own record of a font in one document. Its types leave this out. */
interface Embedded {
  id: string
  ref: () => unknown
  encode: (text: string) => [codes: string[]]
}

interface WithFonts {
  font: (parsed: Font) => { _font: Embedded }
}

/**
 * Sets single lines in one font. pdfkit still embeds the font and numbers its
 * glyphs, but its `text` lays each line out three times, which doubles the
 * cost of a statement. The tests read the documents back.
 */
export class Typesetter {
  readonly #pdf: PDFKit.PDFDocument
  readonly #face: Face
  readonly #embedded: Embedded
  readonly #codes = new Map<string, string>()

  constructor(pdf: PDFKit.PDFDocument, face: Face) {
    this.#pdf = pdf
    this.#face = face
    this.#embedded = (pdf as unknown as WithFonts).font(face.font)._font
  }

  widthOf(text: string, size: number): number {
    let width = 0
    for (let index = 0; index < text.length; index++)
      width += this.#face.widths[text.charCodeAt(index)] ?? 0
    return width * size
  }

  #codeOf(letter: string): string {
    const code = this.#embedded.encode(letter)[0].join('')
    this.#codes.set(letter, code)
    return code
  }

  /** The PDF operators that draw a line whose top left corner is at `x`, `y`. */
  line(text: string, size: number, x: number, y: number): string {
    const { id } = this.#embedded
    this.#pdf.page.fonts[id] ??= this.#embedded.ref()
    let codes = ''
    for (const letter of text)
      codes += this.#codes.get(letter) ?? this.#codeOf(letter)
    const baseline = y + this.#face.ascent * size
    return `BT/${id} ${size} Tf 1 0 0 -1 ${x.toFixed(1)} ${baseline.toFixed(1)} Tm<${codes}>Tj ET`
  }
}
