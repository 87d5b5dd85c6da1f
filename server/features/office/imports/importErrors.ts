import type {
  ImportError,
  ImportFailure,
  SheetSelection,
} from '../../../../contracts/schemas/imports';
import { AppError } from '../../../utils/errors';

/** The maximum length of `errors`, `warnings` and `changes` in a response. */
export const MAX_REPORTED_ITEMS = 1000;
const MAX_VALUE_LENGTH = 80;

export function createImportFailure(
  errors: ImportError[],
  sheetSelection: SheetSelection = { sheetName: null, sheetNames: [] },
): AppError {
  const reportedErrors = errors
    .toSorted((first, second) => first.rowNumber - second.rowNumber)
    .slice(0, MAX_REPORTED_ITEMS)
    .map((error) => ({ ...error, value: error.value?.slice(0, MAX_VALUE_LENGTH) }));
  const failure: ImportFailure = {
    ...sheetSelection,
    errors: reportedErrors,
    errorCount: errors.length,
  };
  return new AppError(
    'VALIDATION_FAILED',
    { field: 'file', ...failure },
    { message: `file has ${errors.length} errors; nothing was imported` },
  );
}

export function createPlanConflict(): AppError {
  return new AppError(
    'STATUS_CONFLICT',
    { field: 'planHash' },
    { message: 'planHash differs from the current plan; nothing was imported' },
  );
}
