/** Exports the web app to app/dist, unless its inputs are unchanged. */
import { createHash } from 'node:crypto'
import fs from 'node:fs'
import path from 'node:path'
import { promisify } from 'node:util'
import zlib from 'node:zlib'

import { APP_FOLDER, exportApp } from './expo.ts'
import { checkWebOmissions } from './web-omissions.ts'

const root = path.join(import.meta.dirname, '..')
const dist = path.join(APP_FOLDER, 'dist')
const staging = path.join(APP_FOLDER, '.expo', 'web-export')
const STAMP = '.inputs'

const INPUTS = [
  'app/*.{ts,tsx,js,json}',
  'app/{src,assets,public}/**/*.*',
  '{core,contract}/src/**/*.ts',
  'scripts/{build-web,expo,web-omissions}.ts',
  'yarn.lock',
]

function fingerprint(): string {
  const hash = createHash('sha256')
  for (const file of fs.globSync(INPUTS, { cwd: root }).sort()) {
    if (file.includes('.test.')) continue
    hash.update(file).update(fs.readFileSync(path.join(root, file)))
  }
  return hash.digest('hex')
}

async function compress(file: string): Promise<void> {
  const bytes = fs.readFileSync(file)
  const [gzip, brotli] = await Promise.all([
    promisify(zlib.gzip)(bytes, { level: 9 }),
    promisify(zlib.brotliCompress)(bytes, {
      params: { [zlib.constants.BROTLI_PARAM_QUALITY]: 9 },
    }),
  ])
  fs.writeFileSync(`${file}.gz`, gzip)
  fs.writeFileSync(`${file}.br`, brotli)
}

const wanted = fingerprint()
const stamp = path.join(dist, STAMP)
if (!fs.existsSync(stamp) || fs.readFileSync(stamp, 'utf8') !== wanted) {
  checkWebOmissions()
  console.error('Building the web app. The first build takes about a minute.')
  exportApp(staging, '--platform', 'web')
  await Promise.all(
    fs
      .globSync('**/*.{js,html,css,svg}', { cwd: staging })
      .map(file => compress(path.join(staging, file)))
  )
  fs.writeFileSync(path.join(staging, STAMP), wanted)
  // A failed export leaves the last good build in place.
  fs.rmSync(dist, { recursive: true, force: true })
  fs.renameSync(staging, dist)
}
