/** Finds source that uses a part of a library which the web app leaves out. */
import fs from 'node:fs'
import { createRequire } from 'node:module'
import path from 'node:path'

import { APP_FOLDER } from './expo.ts'

const inApp = (file: string): string => path.join(APP_FOLDER, file)
const read = (file: string): string => fs.readFileSync(inApp(file), 'utf8')

const { OMISSIONS } = createRequire(import.meta.url)(
  inApp('web-omissions.js')
) as { OMISSIONS: { name: string; use: RegExp }[] }

const STYLED = new Set(read('slim-react-native.js').match(/(?<=^ {2})\w+/gm))

/** One line for each thing in `source` that would break in a browser. */
export const omittedIn = (source: string): string[] => [
  ...OMISSIONS.filter(({ use }) => use.test(source)).map(
    ({ name }) => `${name} (see app/web-omissions.js)`
  ),
  ...(source.match(/(?<=\bstyled\.)[A-Z]\w*/g) ?? [])
    .filter(name => !STYLED.has(name))
    .map(name => `styled.${name} (write styled(${name}) instead)`),
]

const hasWebTwin = (file: string): boolean =>
  fs.existsSync(inApp(file.replace(/\.tsx?$/, '.web$&')))

export function checkWebOmissions(): void {
  const found = fs
    .globSync(['*.{ts,tsx}', 'src/**/*.{ts,tsx}'], { cwd: APP_FOLDER })
    .filter(file => !file.includes('.test.') && !hasWebTwin(file))
    .flatMap(file => omittedIn(read(file)).map(use => `app/${file}: ${use}`))
  if (found.length > 0)
    throw new Error(`The web app leaves these out:\n${found.join('\n')}`)
}
