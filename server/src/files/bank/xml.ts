import { SaxesParser } from 'saxes'
import { FileError, shown } from '../file-error.ts'

const MAX_DEPTH = 30
const MAX_VALUES = 2000
const MAX_VALUE_LENGTH = 10_000
const MAX_ATTRIBUTES = 50
const MAX_RECORDS = 500_000

/** The values under one element, by path: `BookgDt/Dt`, `Amt@Ccy`. */
export class XmlRecord {
  readonly line: number
  readonly #values = new Map<string, string[]>()
  #size = 0

  constructor(line: number) {
    this.line = line
  }

  add(path: string, value: string): void {
    if (++this.#size > MAX_VALUES || value.length > MAX_VALUE_LENGTH)
      throw tooInvolved(this.line)
    const values = this.#values.get(path)
    if (values) values.push(value)
    else this.#values.set(path, [value])
  }

  all(path: string): string[] {
    return this.#values.get(path) ?? []
  }

  /** The value at the first of the paths that has one, or else empty. */
  first(...paths: string[]): string {
    for (const path of paths) {
      const value = this.#values.get(path)?.[0]
      if (value) return value
    }
    return ''
  }
}

function tooInvolved(line: number): FileError {
  return new FileError(
    {
      cs: 'XML má více prvků, úrovní nebo textu, než výpis může mít.',
      en: 'The XML has more elements, levels or text than a statement can have.',
    },
    line
  )
}

/**
 * Streams well-formed XML and hands each named element to its reader as it
 * closes, so that a statement of any length never stands whole in memory.
 */
export function readXmlRecords(
  text: string,
  readers: Map<string, (record: XmlRecord) => void>
): void {
  const start = Math.max(0, text.indexOf('<'))
  const skippedLines = text.slice(0, start).split('\n').length - 1
  const parser = new SaxesParser()
  const line = (): number => parser.line + skippedLines
  const open: { record?: XmlRecord; path: string; name: string }[] = []
  let records = 0
  let attributeCount = 0
  let content = ''

  parser.on('attribute', () => {
    if (++attributeCount > MAX_ATTRIBUTES) throw tooInvolved(line())
  })
  parser.on('opentag', ({ name: fullName, attributes }) => {
    const name = fullName.slice(fullName.indexOf(':') + 1)
    const parent = open.at(-1)
    const isRecord = readers.has(name)
    if (open.length > MAX_DEPTH || (isRecord && ++records > MAX_RECORDS)) {
      throw tooInvolved(line())
    }
    attributeCount = 0
    content = ''
    if (isRecord) {
      open.push({ record: new XmlRecord(line()), path: '', name })
      return
    }
    const path = parent?.path ? `${parent.path}/${name}` : name
    open.push({ record: parent?.record, path, name })
    if (attributes.Ccy) parent?.record?.add(`${path}@Ccy`, attributes.Ccy)
  })
  parser.on('text', piece => (content += piece))
  parser.on('cdata', piece => (content += piece))
  parser.on('closetag', () => {
    const { record, path, name } = open.pop()!
    const value = content.trim()
    content = ''
    if (record && path === '') readers.get(name)?.(record)
    else if (value) record?.add(path, value)
  })
  parser.on('error', ({ message }) => {
    const cause = shown(message.replace(/^\d+:\d+: |\.$/g, ''))
    throw new FileError(
      {
        cs: `XML je poškozené nebo neúplné (${cause}).`,
        en: `The XML is damaged or cut short (${cause}).`,
      },
      line()
    )
  })
  parser.write(text.slice(start)).close()
}
