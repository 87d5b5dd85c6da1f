/** Prints the cause of a failed command without a stack trace, and exits with status 1. */
export function exitWithError(error: unknown): never {
  const cause = (
    error instanceof AggregateError ? error.errors[0] : error
  ) as NodeJS.ErrnoException;
  const isConnectionFailure = cause.syscall === 'connect' || cause.syscall === 'getaddrinfo';
  console.error(
    isConnectionFailure ? `Cannot connect to DATABASE_URL: ${cause.message}` : cause.message,
  );
  process.exit(1);
}
