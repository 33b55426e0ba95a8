import { readFile } from 'node:fs/promises'

import type { Font } from 'fontkit'

/** A font, with its measures as fractions of its size. */
export interface Face {
  font: Font
  ascent: number
  /** By code point. */
  widths: Float64Array
}

export interface Fonts {
  regular: Face
  bold: Face
}

/** Latin with Vietnamese, Greek, Cyrillic, punctuation, currencies and signs. */
const RANGES = [
  [0x20, 0x2ff],
  [0x370, 0x52f],
  [0x1e00, 0x1eff],
  [0x2010, 0x22ff],
] as const

const CODE_POINTS = RANGES.flatMap(([first, last]) =>
  Array.from({ length: last - first + 1 }, (_, index) => first + index)
)

/** fontkit parses a glyph's outline again for each document that embeds it. */
function rememberOutlines(font: Font): void {
  for (let id = 0; id < font.numGlyphs; id++) {
    const glyph = font.getGlyph(id) as unknown as { _decode: () => unknown }
    const decode = glyph._decode.bind(glyph)
    let outline: unknown
    glyph._decode = () => (outline ??= decode())
  }
}

/** Inter's layout tables would make each document many times slower. */
async function loadFont(weight: string): Promise<Face> {
  const { create } = await import('fontkit')
  const { default: subsetFont } = await import('subset-font')
  const file = import.meta.resolve(
    `@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`
  )
  const options = {
    targetFormat: 'sfnt',
    noLayoutClosure: true,
    noHinting: true,
    dropTables: ['GSUB', 'GPOS', 'GDEF'],
  } as const
  const font = create(
    await subsetFont(
      await readFile(new URL(file)),
      String.fromCodePoint(...CODE_POINTS),
      options
    )
  ) as Font
  const widths = new Float64Array(CODE_POINTS.at(-1)! + 1)
  // This also ties each glyph to its letter. One first met as part of another would be lost in copied text.
  for (const point of CODE_POINTS)
    widths[point] = font.glyphForCodePoint(point).advanceWidth / font.unitsPerEm
  rememberOutlines(font)
  return { font, widths, ascent: font.ascent / font.unitsPerEm }
}

let loading: Promise<Fonts> | undefined

/** Loaded on first use and shared by every document. */
export function loadFonts(): Promise<Fonts> {
  loading ??= Promise.all([
    loadFont('400Regular'),
    loadFont('600SemiBold'),
  ]).then(([regular, bold]) => ({ regular, bold }))
  return loading
}

/** A person's own text as it can be printed: emoji go, and any other unknown letter is `?`. */
export function printable(text: string, { regular }: Fonts): string {
  const letters = [...text.normalize('NFC').replace(/\s+/g, ' ')].map(
    letter => {
      if (regular.font.hasGlyphForCodePoint(letter.codePointAt(0)!))
        return letter
      return /[\p{L}\p{N}]/u.test(letter) ? '?' : ''
    }
  )
  return letters.join('').trim()
}
