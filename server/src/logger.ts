import { pino, type DestinationStream, type Logger } from 'pino';

interface LoggedError {
  type: string;
  code?: unknown;
  frames?: string[];
  cause?: LoggedError;
}

/** Omits the message: database and parser errors quote their input, which can be a reference. */
function serializeError(error: unknown): LoggedError {
  const { constructor, code, stack, cause } = Object(error) as Error & { code?: unknown };
  return {
    type: constructor.name,
    code,
    frames: stack?.match(/(?<=^ {4}at ).*/gm) ?? undefined,
    cause: cause ? serializeError(cause) : undefined,
  };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
