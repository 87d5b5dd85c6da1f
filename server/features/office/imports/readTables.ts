import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { unzipSync } from 'fflate';
import Papa from 'papaparse';
import { AppError } from '../../../utils/errors';
import { createImportFailure } from './importErrors';

/** Rows of cell texts. Row index 0 is row 1 of the spreadsheet. */
export type Table = string[][];

export interface Sheet {
  /** Null for a CSV file. */
  name: string | null;
  table: Table;
}

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');
const MAX_UNCOMPRESSED_BYTES = 100 * 1024 * 1024;
const DELIMITERS = [',', ';', '\t', '|'];
export const MAX_HEADER_ROW = 30;

async function readWorkbook(content: Buffer): Promise<Sheet[]> {
  let uncompressedBytes = 0;
  unzipSync(content, {
    filter(entry) {
      uncompressedBytes += entry.originalSize;
      return false;
    },
  });
  if (uncompressedBytes > MAX_UNCOMPRESSED_BYTES) throw new AppError('IMPORT_TOO_LARGE');
  const { default: readXlsxFile } = await import('read-excel-file/node');
  const sheets = await readXlsxFile(content);
  // Excel keeps 15 significant digits, so a longer number is reported as rounded.
  return sheets.map(({ sheet, data }) => ({
    name: sheet,
    table: data.map((row) =>
      row.map((cell) =>
        typeof cell === 'number' && cell >= 1e15 ? cell.toExponential() : String(cell ?? ''),
      ),
    ),
  }));
}

/** The delimiter is the one under which `scoreTable` rates the first rows highest. */
function readDelimitedText(content: Buffer, scoreTable: (table: Table) => number): Table {
  const text = legacyHookDecode(content).replace(/\r\n?/g, '\n');
  if (text.includes('\0')) throw new AppError('FILE_TYPE_UNSUPPORTED');
  const scores = DELIMITERS.map((delimiter) =>
    scoreTable(Papa.parse<string[]>(text, { delimiter, preview: MAX_HEADER_ROW }).data),
  );
  const { data, errors } = Papa.parse<string[]>(text, {
    delimiter: DELIMITERS[scores.indexOf(Math.max(...scores))],
  });
  if (errors[0])
    throw createImportFailure([
      { rowNumber: (errors[0].row ?? 0) + 1, columnName: null, code: 'QUOTE_UNCLOSED' },
    ]);
  return data;
}

/** Reads a CSV file as one table, or an XLSX file as one table per sheet. */
export async function readTables(
  content: Buffer,
  scoreTable: (table: Table) => number,
): Promise<Sheet[]> {
  if (!content.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE))
    return [{ name: null, table: readDelimitedText(content, scoreTable) }];
  return readWorkbook(content).catch((error: unknown) => {
    throw error instanceof AppError
      ? error
      : new AppError('FILE_TYPE_UNSUPPORTED', {}, { cause: error });
  });
}
