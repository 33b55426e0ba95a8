import { type Logger, pino } from 'pino'

/** JSON lines on standard error, so that a command's result stands alone on standard output. */
export function createLogger(level: string): Logger {
  return pino({ level: process.env.LOG_LEVEL ?? level }, pino.destination(2))
}
