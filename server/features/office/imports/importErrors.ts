import type {
  ImportError,
  ImportFailure,
  SheetSelection,
} from '../../../../contracts/schemas/imports';
import { AppError } from '../../../utils/errors';

const MAX_REPORTED_ERRORS = 1000;
const MAX_VALUE_LENGTH = 80;

export function createImportFailure(
  errors: ImportError[],
  sheetSelection: SheetSelection = { sheetName: null, sheetNames: [] },
): AppError {
  const reportedErrors = errors
    .toSorted((first, second) => first.rowNumber - second.rowNumber)
    .slice(0, MAX_REPORTED_ERRORS)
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
