#!/usr/bin/env node
import { IMPORT_KINDS } from '@autoinvest/contract/import-kinds'
import { STAFF_ROLES } from '@autoinvest/contract/staff-roles'
import { Argument, Option, program } from 'commander'

import manifest from '../../../package.json' with { type: 'json' }
import {
  dayArgument,
  decimalArgument,
  instantArgument,
  tenthsArgument,
  wholeArgument,
} from './arguments.ts'

// Each command loads its own code, so none waits for the others' libraries.
program
  .name('autoinvest')
  .description('Runs and operates Automatic Investing')
  .version(manifest.version)
  .option(
    '--sandbox',
    "work on the sandbox's database, and never on production"
  )
  .configureHelp({ showGlobalOptions: true })

program
  .command('sandbox')
  .description('run the API, the web app and the jobs with stand-ins')
  .option('--memory', 'keep nothing on disk')
  .option('--port <number>', 'port on 127.0.0.1', wholeArgument(0, 65535), 4000)
  .option('--now <time>', "where a new sandbox's clock starts", instantArgument)
  .option(
    '--market <simulated|flat|folder>',
    'make prices up (the default), hold them still, or replay a market folder'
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
  .command('import')
  .description('import a file, all or nothing; repeating it is harmless')
  .addArgument(new Argument('<kind>').choices(IMPORT_KINDS))
  .argument(
    '<file>',
    'CSV; for bank also GPC, camt.053 or ZIP, for rates a CNB file'
  )
  .option('--dry-run', 'only read the file, without a database')
  .option(
    '--own-account',
    "say that a statement which names no account is the dealer's"
  )
  .option('--json', 'print JSON')
  .action(async (kind, file, flags) =>
    (await import('./commands/import.ts')).importCommand(kind, file, flags)
  )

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
  .command('reconcile')
  .description(
    'compare the books with the bank, the broker and the custodian; exits 1 on a difference'
  )
  .option('--json', 'print JSON')
  .action(async flags =>
    (await import('./commands/reconcile.ts')).reconcile(flags)
  )

const staff = program.command('staff').description('manage staff accounts')
const staffCommands = () => import('./commands/staff.ts')
staff
  .command('add')
  .description('make an account, and print its password and authenticator key')
  .argument('<email>')
  .addOption(new Option('--role <role>').choices(STAFF_ROLES).default('admin'))
  .action(async (email, { role }) => (await staffCommands()).add(email, role))
staff
  .command('role')
  .description("change an account's role")
  .argument('<email>')
  .addArgument(new Argument('<role>').choices(STAFF_ROLES))
  .action(async (email, role) => (await staffCommands()).giveRole(email, role))
staff
  .command('remove')
  .description('close an account and end its sessions')
  .argument('<email>')
  .action(async email => (await staffCommands()).remove(email))
staff
  .command('list')
  .description('print the address and role of each account')
  .action(async () => (await staffCommands()).list())

program
  .command('keys')
  .description('print a new TOKEN_KEY and DATA_KEYS')
  .action(async () => (await import('./commands/keys.ts')).generate())
  .command('rotate')
  .description('encrypt all stored data with the first key of DATA_KEYS')
  .action(async () => (await import('./commands/keys.ts')).rotate())

program
  .command('backup')
  .description('copy the whole database, statements included, to a file')
  .argument('[file]', 'a new file; by default named for the time')
  .action(async file => (await import('./commands/backup.ts')).backup(file))

program
  .command('restore')
  .description('load a backup into an empty database, with trading halted')
  .argument('[file]')
  .option(
    '--recovered',
    'load nothing: PostgreSQL itself has recovered this database'
  )
  .action(async (file, flags) =>
    (await import('./commands/backup.ts')).restore(file, flags)
  )

program
  .command('backtest')
  .description('replay a goal on a market folder, through the real planner')
  .argument('<folder>', 'funds.csv, models.csv, prices.csv and rates.csv')
  .requiredOption('--risk <level>', 'risk level, 1 to 5', wholeArgument(1, 5))
  .option('--from <date>', 'buy at the first close after this day', dayArgument)
  .option('--to <date>', 'the last day', dayArgument)
  .addOption(
    new Option('--strategy <name>', 'when to rebalance')
      .choices(['band', 'hold', 'quarterly'])
      .default('band')
  )
  .addOption(
    new Option('--family <name>', 'family of models')
      .choices(['classic', 'sustainable'])
      .default('classic')
  )
  .option('--brake', 'use the market brake')
  .option('--landing', 'land softly on the last day')
  .option(
    '--crowns <share>',
    'the part kept in crowns, such as 0.8, at the rates of interest.csv',
    tenthsArgument
  )
  .option(
    '--initial <crowns>',
    'the first deposit',
    wholeArgument(100, 1e9),
    100_000
  )
  .option(
    '--monthly <crowns>',
    'a deposit each month',
    wholeArgument(0, 1e9),
    0
  )
  .option(
    '--cost-bp <number>',
    'basis points lost on each trade',
    decimalArgument(1000),
    10
  )
  .option('--fee <percent>', 'the yearly fee', decimalArgument(10), 0.99)
  .option(
    '--band <points>',
    'the drift that is tolerated',
    decimalArgument(100),
    5
  )
  .option('--json', 'print the figures as JSON')
  .option('--html <file>', 'also write a report with charts')
  .action(async (folder, flags) =>
    (await import('./commands/backtest.ts')).backtest(folder, flags)
  )

try {
  await program.parseAsync()
} catch (error) {
  const { message, code } = error as NodeJS.ErrnoException
  console.error(
    process.env.LOG_LEVEL === 'debug' ? error : `autoinvest: ${message || code}`
  )
  process.exit(1)
}
