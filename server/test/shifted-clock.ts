// Preloaded into a real `autoinvest` process, since production has no way to
// move its clock. The file that CLOCK_FILE names holds the shift, in milliseconds.
import { readFileSync } from 'node:fs'

const realNow = Date.now
const now = () =>
  realNow() + Number(readFileSync(process.env.CLOCK_FILE, 'utf8'))

Date.now = now
globalThis.Date = new Proxy(Date, {
  construct: (target, args, subclass) =>
    Reflect.construct(target, args.length > 0 ? args : [now()], subclass),
})
