#!/usr/bin/env node
import { Command } from 'commander'

import manifest from '../../../package.json' with { type: 'json' }
import { dayArgument, instantArgument, wholeArgument } from './arguments.ts'

// Each command loads its own code, so none waits for the others' libraries.
const program = new Command('autoinvest')
  .description('Runs and operates Automatic Investing')
  .version(manifest.version)

program
  .command('sandbox')
  .description('run the API, the web app and the jobs with stand-ins')
  .option('--memory', 'keep nothing on disk')
  .option('--port <number>', 'port on 127.0.0.1', wholeArgument(0, 65535), 4000)
  .option('--now <time>', "where a new sandbox's clock starts", instantArgument)
  .option(
    '--market <flat|folder>',
    'hold prices still, or replay a market folder'
  )
  .action(async flags => (await import('./commands/sandbox.ts')).sandbox(flags))

program
  .command('serve')
  .description('run the production API and web app, on DATABASE_URL')
  .action(async () => (await import('./commands/serve.ts')).serve())

program
  .command('worker')
  .description('run the production jobs, on DATABASE_URL')
  .action(async () => (await import('./commands/worker.ts')).worker())

program
  .command('run-day')
  .description('run each day that is due, or each day up to DATE')
  .argument('[date]', 'YYYY-MM-DD; does not wait for late prices', dayArgument)
  .action(async date => (await import('./commands/run-day.ts')).runDay(date))

program
  .command('verify')
  .description('rebuild every balance from the ledger; exits 1 on a difference')
  .action(async () => (await import('./commands/verify.ts')).verify())

program
  .command('backup')
  .description('copy the whole database, statements included, to a file')
  .argument('[file]', 'a new file; by default named for the time')
  .action(async file => (await import('./commands/backup.ts')).backup(file))

program
  .command('restore')
  .description('load a backup into an empty database, with trading halted')
  .argument('<file>')
  .action(async file => (await import('./commands/backup.ts')).restore(file))

try {
  await program.parseAsync()
} catch (error) {
  const { message, code } = error as NodeJS.ErrnoException
  console.error(
    process.env.LOG_LEVEL === 'debug' ? error : `autoinvest: ${message || code}`
  )
  process.exit(1)
}
