/** Writes the types of the API's routes for the app, from the OpenAPI document. */
import fs from 'node:fs'
import path from 'node:path'

import openapiTS, { astToString, type OpenAPI3 } from 'openapi-typescript'

import { createLogger } from '../server/src/cli/logger.ts'
import { type Context, systemClock } from '../server/src/context.ts'
import { guardsFor, ROUTES } from '../server/src/features/routes.ts'
import { buildServer } from '../server/src/http/server.ts'
import { type Controls, sandboxRoutes } from '../server/src/sandbox/routes.ts'
import { APP_FOLDER } from './expo.ts'

interface Schema {
  propertyNames?: { enum?: string[] }
  additionalProperties?: unknown
}

/** Spells out a record with fixed keys, which the generator would open to any key. */
function nameKeys(_name: string, schema: Schema | null): unknown {
  if (!schema?.propertyNames?.enum) return schema
  const { propertyNames, additionalProperties, ...rest } = schema
  const fields = propertyNames.enum!.map(key => [key, additionalProperties])
  return { ...rest, properties: Object.fromEntries(fields) }
}

// No request is served, so the routes need no database and no settings.
const ctx = {
  log: createLogger('error'),
  clock: systemClock,
  config: { mode: 'sandbox', publicUrl: 'http://localhost', checkouts: {} },
} as Context

const server = await buildServer(ctx, {
  routes: [...ROUTES, ...sandboxRoutes({ state: () => ({}) } as Controls)],
  guards: guardsFor(ctx),
  webDir: null,
})
await server.ready()
const document: OpenAPI3 = JSON.parse(
  JSON.stringify(server.swagger()),
  nameKeys
)
const types = await openapiTS(document, {
  defaultNonNullable: false,
})
await server.close()

const folder = path.join(APP_FOLDER, '.expo')
fs.mkdirSync(folder, { recursive: true })
fs.writeFileSync(path.join(folder, 'openapi.d.ts'), astToString(types))
