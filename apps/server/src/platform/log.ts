import { type DestinationStream, type Logger, pino } from 'pino';

export type Log = Logger;

/** Databases and providers quote the values that they refuse, so those are cut from the message. */
export function describeError(error: unknown): string {
  return (error instanceof Error ? error.message : String(error))
    .slice(0, 2000)
    .replace(/[^\s@]{1,100}@\S+|'[^']*'|"[^"]*"|\d[\d -]{8,}\d|\b[a-z]{2,5}_(live|test)_\S+/g, '[hidden]')
    .slice(0, 300);
}

function serializeError(error: unknown) {
  if (!(error instanceof Error)) return { message: describeError(error) };
  return {
    type: error.name,
    code: 'code' in error ? error.code : undefined,
    message: describeError(error),
    stack: error.stack?.split('\n').filter((line) => line.startsWith('    at ')),
  };
}

export function createLog(level: string, destination?: DestinationStream): Log {
  return pino(
    {
      level,
      base: { pid: process.pid },
      timestamp: pino.stdTimeFunctions.isoTime,
      serializers: { err: serializeError },
    },
    destination,
  );
}
