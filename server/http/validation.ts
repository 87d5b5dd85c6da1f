import type { FastifyInstance, FastifySchemaCompiler } from 'fastify';
import type { Static, TSchema } from 'typebox';
import { Compile } from 'typebox/compile';
import Value from 'typebox/value';
import { AppError, createValidationError } from '../utils/errors';

function describeFirstError(schema: TSchema, value: unknown): AppError {
  const [error] = Value.Errors(schema, value);
  if (error?.keyword === 'required') {
    return createValidationError(error.params.requiredProperties[0] ?? 'body', 'is required');
  }
  return createValidationError(error?.instancePath.split('/')[1] ?? 'body', error?.message);
}

export function validateValue<Schema extends TSchema>(
  schema: Schema,
  value: unknown,
): Static<Schema> {
  if (!Value.Check(schema, value)) throw describeFirstError(schema, value);
  return value;
}

/** Converts query strings to their declared types. Bodies are never coerced: `true` is not 1 coin. */
export const compileValidator: FastifySchemaCompiler<TSchema> = ({ schema, httpPart }) => {
  const validator = Compile(schema);
  return (input: unknown) => {
    const value = httpPart === 'querystring' ? validator.Convert({ ...(input as object) }) : input;
    if (validator.Check(value)) return { value };
    // A path with a malformed id names no record.
    return {
      error: httpPart === 'params' ? new AppError('NOT_FOUND') : describeFirstError(schema, value),
    };
  };
};

const LARGE_BODY_LENGTH = 16_384;

/**
 * Accepts an empty body, which many clients send with a JSON Content-Type to routes that take none.
 * `deferParsing` decides when a large body is parsed, and refuses it with 503 by returning false.
 */
export function registerJsonParser(
  api: FastifyInstance,
  deferParsing?: (parseBody: () => void) => boolean,
): void {
  const parseJson = api.getDefaultJsonParser('error', 'error');
  api.removeContentTypeParser(['application/json', 'text/plain']);
  api.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => {
      const parseBody = (): unknown => parseJson(request, body, done);
      if (body === '') done(null, undefined);
      else if (!deferParsing || body.length < LARGE_BODY_LENGTH) parseBody();
      else if (!deferParsing(parseBody)) done(new AppError('SERVICE_UNAVAILABLE'));
    },
  );
}
