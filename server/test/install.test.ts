import { spawnSync } from 'node:child_process'
import { join } from 'node:path'

import { expect, it } from 'vitest'

import manifest from '../../package.json' with { type: 'json' }

const AS_NODE_20 = encodeURIComponent(
  `Object.defineProperty(process.versions, "node", { value: "20.19.0" })`
)

it('says that Node 24 is needed when an older one installs it from git', () => {
  const { status, stderr } = spawnSync(manifest.scripts.prepare, {
    shell: true,
    cwd: join(import.meta.dirname, '../..'),
    encoding: 'utf8',
    env: {
      PATH: process.env.PATH,
      NODE_OPTIONS: `--no-strip-types --import=data:text/javascript,${AS_NODE_20}`,
    },
  })
  expect([status, stderr]).toEqual([
    1,
    'autoinvest: Node 24 is needed, and this is Node 20.19.0.\n',
  ])
})
