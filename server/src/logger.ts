import { pino, type DestinationStream, type Logger } from 'pino';

/** Keeps an error's identity and stack. Database errors also carry query parameters, which are dropped. */
export function serializeError(error: NodeJS.ErrnoException) {
  return { type: error.name, code: error.code, stack: error.stack };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
