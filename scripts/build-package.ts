/**
 * Puts the web app and the command line into dist. The latter is bundled,
 * because Node does not run TypeScript from inside node_modules.
 */
import { cpSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'

import { build } from 'esbuild'

import manifest from '../package.json' with { type: 'json' }
import server from '../server/package.json' with { type: 'json' }

const root = join(import.meta.dirname, '..')
const dist = join(root, 'dist')

// The package installs only these, which bring native code or data files.
const external = Object.entries(manifest.dependencies).map(
  ([name, version]) => {
    if (
      server.dependencies[name as keyof typeof server.dependencies] !== version
    )
      throw new Error(`The two package.json files differ on ${name}.`)
    return name
  }
)

rmSync(dist, { recursive: true, force: true })
cpSync(join(root, 'app/dist'), join(dist, 'web'), { recursive: true })
await build({
  entryPoints: ['cli/main.ts', 'features/office/imports/read-thread.ts'].map(
    path => join(root, 'server/src', path)
  ),
  entryNames: '[name]',
  outdir: join(dist, 'cli'),
  bundle: true,
  splitting: true,
  format: 'esm',
  platform: 'node',
  target: 'node24',
  external,
  banner: {
    js: "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);",
  },
  logLevel: 'warning',
})

writeFileSync(
  join(root, manifest.bin),
  `#!/usr/bin/env node
${readFileSync(join(root, 'scripts/require-node.js'), 'utf8')}
await import('./cli/main.js')
`,
  { mode: 0o755 }
)
