/** Exports the iOS and Android bundles, and checks that neither has the console. */
import { globSync, readFileSync, statSync } from 'node:fs'
import path from 'node:path'

import { APP_FOLDER, exportApp } from './expo.ts'

const PLATFORMS = ['ios', 'android']
const STAFF_CODE = /\/src\/.*\bstaff\b/
const folder = path.join(APP_FOLDER, '.expo', 'phone-export')

// The native builds compile the bytecode, and Hermes has no compiler for Linux on Arm.
exportApp(
  folder,
  ...PLATFORMS.flatMap(platform => ['--platform', platform]),
  '--no-bytecode',
  '--source-maps',
  ...process.argv.slice(2)
)

interface SourceMap {
  sources?: string[]
  sections?: { map: SourceMap }[]
}

const sourcesOf = ({ sources = [], sections = [] }: SourceMap): string[] => [
  ...sources,
  ...sections.flatMap(section => sourcesOf(section.map)),
]

for (const platform of PLATFORMS) {
  const [bundle] = globSync(`${folder}/_expo/static/js/${platform}/*.js`)
  if (!bundle) throw new Error(`No ${platform} bundle was written.`)
  const sources = sourcesOf(JSON.parse(readFileSync(`${bundle}.map`, 'utf8')))
  const leaked = sources.filter(source => STAFF_CODE.test(source))
  if (leaked.length > 0) {
    throw new Error(
      `The ${platform} bundle has staff code: ${leaked.join(', ')}`
    )
  }
  const megabytes = (statSync(bundle).size / 1e6).toFixed(1)
  console.log(
    `${platform}: ${megabytes} MB from ${sources.length} files, none of the console`
  )
}
