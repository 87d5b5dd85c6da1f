import { ERROR_DEFINITIONS, type ErrorCode } from '../../contracts/errorCodes';

/** A refusal with a public error code. `details` become fields of the response body. */
export class AppError extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly details: Record<string, unknown> = {},
    options: ErrorOptions & { message?: string } = {},
  ) {
    super(options.message ?? ERROR_DEFINITIONS[code][1], options);
  }
}

export function createValidationError(field: string, problem = 'is invalid'): AppError {
  return new AppError('VALIDATION_FAILED', { field }, { message: `${field} ${problem}` });
}

/** Returns the result of a field parser, or throws an error that names `field` when it is null. */
export function requireValid<Value>(field: string, parsedValue: Value | null): Value {
  if (parsedValue === null) throw createValidationError(field);
  return parsedValue;
}

export function parseOptionalField<Value>(
  field: string,
  input: string | undefined,
  parseValue: (input: string) => Value | null,
): Value | undefined {
  return input === undefined ? undefined : requireValid(field, parseValue(input));
}

export function requireFound<Row>(row: Row | undefined): Row {
  if (row === undefined) throw new AppError('NOT_FOUND');
  return row;
}
