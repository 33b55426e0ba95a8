import type { FastifyRequest } from 'fastify'

type Marks = [name: string, mark: RegExp][]

/** Each browser also names those after it. */
const BROWSERS: Marks = [
  ['Edge', /Edg/],
  ['Opera', /OPR\//],
  ['Samsung Internet', /SamsungBrowser/],
  ['Firefox', /Firefox|FxiOS/],
  ['Chrome', /Chrome|CriOS/],
  ['Safari', /Safari/],
]

/** The phone app is known by its system's network library. */
const SYSTEMS: Marks = [
  ['Android', /Android|okhttp/],
  ['iOS', /iPhone|iPad|CFNetwork/],
  ['Windows', /Windows/],
  ['Mac', /Macintosh/],
  ['Linux', /Linux|CrOS/],
]

/** Such as `Firefox, Windows`. Only our own words are kept, never the header's. */
export function deviceLabel({ headers }: FastifyRequest): string | null {
  const agent = headers['user-agent'] ?? ''
  const names = [BROWSERS, SYSTEMS].flatMap(
    marks => marks.find(([, mark]) => mark.test(agent))?.[0] ?? []
  )
  return names.join(', ') || null
}
