import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';

/** Keeps only the code and stack: driver errors carry row values in their other properties. */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.name,
    code: (error as NodeJS.ErrnoException).code,
    stack: error.stack?.replace(/\d{6,}/g, '[digits]'),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino(
    { level, serializers: { err: serializeError }, redact: { paths: ['req'], remove: true } },
    destination,
  );
}
