export const SOME_ID = '01900000-0000-7000-8000-000000000000'
export const BAD_VALUES = [
  ...[null, true, [], {}, [[]], '', 'x'.repeat(150), 'ž'.repeat(3000)],
  ...[0, -1, 1.5, 2 ** 31, 999_999_999_999, 2 ** 53, 1e308, '9'.repeat(25)],
  ...['a\0b', '\ud800', '\'%_\\"; --', 'a\r\nb: c', '__proto__', '../../x'],
  ...['1900-01-01', '2199-12-31', '2027-02-30', '0000-00-00T00:00:00Z'],
  ...[SOME_ID, `2027-02-30_${SOME_ID}`, `${'9'.repeat(25)}_${SOME_ID}`],
]

/** One route of the OpenAPI document. */
export interface Operation {
  method: string
  /** After `/api`, with its `{placeholders}`. */
  path: string
  name: string
  guard: 'client' | 'staff' | null
  schemas: { params; query; body? }
  /** What a staff route declares. */
  roles?: string[]
  audits?: string[]
  takesTwo: boolean
}

export type Parts = { params: object; query: object; body?: unknown }

export function operationsOf(document): Operation[] {
  return Object.entries(document.paths).flatMap(([url, methods]) =>
    Object.entries(methods).map(([method, operation]) => {
      const path = url.slice('/api'.length)
      const parameters = place => {
        const own = (operation.parameters ?? []).filter(it => it.in === place)
        return {
          type: 'object',
          properties: Object.fromEntries(own.map(it => [it.name, it.schema])),
          required: own.filter(it => it.required).map(it => it.name),
        }
      }
      return {
        method,
        path,
        name: `${method.toUpperCase()} ${path}`,
        guard: Object.keys(operation.security?.[0] ?? {})[0] ?? null,
        roles: operation['x-roles'],
        audits: operation['x-audits'],
        takesTwo: '202' in operation.responses,
        schemas: {
          params: parameters('path'),
          query: parameters('query'),
          body: operation.requestBody?.content['application/json']?.schema,
        },
      }
    })
  )
}

const variantsOf = schema => schema.oneOf ?? schema.anyOf ?? [schema]

/** A value that the schema takes. `known` has one for each field that needs care. */
function sample(schema, known) {
  const [{ type, ...own }] = variantsOf(schema)
  if (type !== 'object')
    return own.const ?? own.enum?.[0] ?? (type === 'boolean' ? false : 1)
  return Object.fromEntries(
    Object.entries(own.properties ?? {})
      .filter(([name]) => own.required?.includes(name) || name in known.always)
      .map(([name, inner]) => [
        name,
        known.always[name] ?? known[name] ?? sample(inner, known),
      ])
  )
}

/** A request that should reach the route's handler. */
export function validParts({ schemas }: Operation, known): Parts {
  return {
    params: sample(schemas.params, known),
    query: sample(schemas.query, known),
    body: schemas.body && sample(schemas.body, known),
  }
}

/** The path to each field of a request, inside lists and objects too. */
export function fieldsOf({ schemas }: Operation): (string | number)[][] {
  const inside = (schema, path) =>
    variantsOf(schema).flatMap(({ properties = {}, items }) =>
      (items ? [[0, items]] : Object.entries(properties)).flatMap(
        ([key, inner]) => [[...path, key], ...inside(inner, [...path, key])]
      )
    )
  const paths = Object.entries(schemas).flatMap(([part, schema]) =>
    schema ? inside(schema, [part]) : []
  )
  return [...new Map(paths.map(path => [path.join(), path])).values()]
}

export function withField(whole, [key, ...rest], value) {
  const copy = Array.isArray(whole) ? [...whole] : { ...whole }
  copy[key] = rest.length > 0 ? withField(copy[key], rest, value) : value
  return copy
}

const inUrl = value =>
  encodeURIComponent(
    typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value)
  )

export function urlOf({ path }: Operation, { params, query }: Parts): string {
  const pairs = Object.entries(query).map(([key, it]) => `${key}=${inUrl(it)}`)
  return `${path.replace(/{(\w+)}/g, (_, key) => inUrl(params[key]))}?${pairs.join('&')}`
}
