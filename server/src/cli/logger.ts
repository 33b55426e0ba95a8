import { type DestinationStream, type Logger, pino } from 'pino'

/** JSON lines on standard error, so that a command's result stands alone on standard output. */
export function createLogger(
  level: string,
  destination: DestinationStream = pino.destination(2)
): Logger {
  return pino(
    {
      level: process.env.LOG_LEVEL || level,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: label => ({ level: label }) },
      // An error's other fields can hold a row's values, or a mail's text.
      serializers: { err: (error: Error) => ({ stack: error.stack }) },
    },
    destination
  )
}
