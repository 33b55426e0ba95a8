/** Exports the web app to app/dist, unless its inputs are unchanged. */
import { execFileSync } from 'node:child_process'
import { createHash } from 'node:crypto'
import fs from 'node:fs'
import { createRequire } from 'node:module'
import path from 'node:path'
import { promisify } from 'node:util'
import zlib from 'node:zlib'

const root = path.join(import.meta.dirname, '..')
const app = path.join(root, 'app')
const dist = path.join(app, 'dist')
const staging = path.join(app, '.expo', 'web-export')
const STAMP = '.inputs'

const INPUTS = [
  'app/*.{ts,tsx,js,json}',
  'app/{src,assets,public}/**/*.*',
  '{core,contract}/src/**/*.ts',
  'scripts/build-web.ts',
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

function exportWeb(): void {
  const expo = createRequire(import.meta.url).resolve('expo/bin/cli')
  execFileSync(
    process.execPath,
    [expo, 'export', '--platform', 'web', '--output-dir', staging],
    {
      cwd: app,
      env: {
        ...process.env,
        NODE_ENV: 'production',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
      },
      stdio: ['ignore', 'ignore', 'inherit'],
    }
  )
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
  console.error('Building the web app. The first build takes about a minute.')
  exportWeb()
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
