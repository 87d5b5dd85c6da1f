import {
  isScientificNotation,
  parseDeviceId,
  parseDueDay,
  parseEmiAmount,
  parseLoanNumber,
  parseName,
  parsePhone,
  parseRegistrationNo,
} from '../../../../contracts/fields';
import {
  IMPORT_COLUMNS,
  type ImportColumn,
  type ImportErrorCode,
} from '../../../../contracts/importRules';
import { MAX_IMPORT_ROWS } from '../../../../contracts/limits';
import type { ImportError, SheetSelection } from '../../../../contracts/schemas/imports';
import { AppError } from '../../../utils/errors';
import { findHeaderRow, identifyColumns } from './headers';
import { createImportFailure } from './importErrors';
import { readTables, type Sheet, type Table } from './readTables';

/** The normalised cells of one row. An empty cell is undefined. */
export interface ImportRow extends Partial<Record<ImportColumn, string>> {
  rowNumber: number;
}

export interface ParsedImport {
  /** The rows without errors. */
  rows: ImportRow[];
  errors: ImportError[];
  header: { rowNumber: number; columns: (ImportColumn | undefined)[] };
  ignoredHeaders: string[];
  sheetSelection: SheetSelection;
}

interface CellRule {
  parseValue(text: string): string | number | null;
  errorCode: ImportErrorCode;
  /** True when two rows cannot hold the same value. */
  isUnique?: boolean;
}

const CELL_RULES: Record<ImportColumn, CellRule> = {
  registrationNo: {
    parseValue: parseRegistrationNo,
    errorCode: 'REGISTRATION_INVALID',
    isUnique: true,
  },
  trackerDeviceId: { parseValue: parseDeviceId, errorCode: 'DEVICE_ID_INVALID', isUnique: true },
  driverPhone: { parseValue: parsePhone, errorCode: 'PHONE_INVALID', isUnique: true },
  driverName: { parseValue: parseName, errorCode: 'NAME_INVALID' },
  loanNumber: { parseValue: parseLoanNumber, errorCode: 'LOAN_NUMBER_INVALID' },
  emiAmount: { parseValue: parseEmiAmount, errorCode: 'EMI_AMOUNT_INVALID' },
  emiDueDay: { parseValue: parseDueDay, errorCode: 'DUE_DAY_INVALID' },
};

const EMPTY_MARKER = /^(?:[-–—]+|0|#?n\/?a|n\.a\.?|nil|null|none|nan)$/i;
const TOTAL_LABEL = /^(?:(?:grand |sub ?)?totals?|कुल(?: योग)?)(?:[\s:]|$)/i;
/** What Hindi becomes when a file is saved in a legacy code page. */
const LOST_TEXT = /\?\?|\ufffd/;

/** Removes what spreadsheets add to a value: text markers, digit grouping and a zero fraction. */
function cleanCell(cell: string): string {
  const text = cell
    .replace(/\s+/g, ' ')
    .replace(/[\u200b\u200e\u200f]/g, '')
    .trim()
    .replace(/^=?"(.*)"$|^'(.*?)'?$/, '$1$2');
  if (EMPTY_MARKER.test(text)) return '';
  // Scientific notation is exact only while it still spells out every digit.
  const [, leadingDigit, fraction, exponent] = /^(\d)\.(\d+)e\+?(\d+)$/i.exec(text) ?? [];
  if (fraction?.length === Number(exponent)) return leadingDigit + fraction;
  // With fewer points the text may be an id in the form of an IP address.
  if (/^\d{1,3}(?:\.\d{3}){4,}$/.test(text)) return text.replaceAll('.', '');
  return /^(?:\d+|\d{1,3}(?:,\d{2,3})*,\d{3})(?:\.0{1,2})?$/.test(text)
    ? text.replace(/,|\.0+$/g, '')
    : text;
}

/** True for a cell without a digit, such as "pending", or with a second line after its value. */
function hasRemark(cell: string): boolean {
  return !/\p{Nd}/u.test(cell) || /[\t\n]/.test(cell.trim());
}

function containsList({ table }: Sheet): boolean {
  const { rowIndex, columnCount } = findHeaderRow(table);
  return columnCount >= 2 && table.length > rowIndex + 1;
}

/** Selects the sheet named `sheetName`, or without that name the only sheet that holds a list. */
function selectSheet(sheets: Sheet[], sheetName: string | undefined): [Table, SheetSelection] {
  const candidates = sheets.filter(containsList);
  const sheetNames = candidates.flatMap(({ name }) => name ?? []);
  const isAmbiguous = sheetName === undefined && candidates.length > 1;
  const sheet =
    sheetName === undefined
      ? (candidates[0] ?? sheets[0])
      : sheets.find(({ name }) => name === sheetName);
  if (sheet && !isAmbiguous) return [sheet.table, { sheetName: sheet.name, sheetNames }];
  const code = isAmbiguous ? 'SHEET_AMBIGUOUS' : 'SHEET_MISSING';
  throw createImportFailure(
    [{ rowNumber: 1, columnName: null, code, value: sheetName ?? sheetNames.join(', ') }],
    { sheetName: null, sheetNames },
  );
}

function findHeaderErrors(
  headers: string[],
  { rowNumber, columns }: ParsedImport['header'],
): ImportError[] {
  const hasKeyColumn =
    columns.includes('registrationNo') ||
    (columns.includes('driverPhone') && !columns.includes('trackerDeviceId'));
  const isUsable = hasKeyColumn && new Set(columns.filter(Boolean)).size >= 2;
  return IMPORT_COLUMNS.flatMap((columnName): ImportError[] => {
    const matchingHeaders = headers.filter((_header, index) => columns[index] === columnName);
    if (matchingHeaders.length > 1)
      return [
        { rowNumber, columnName, code: 'COLUMN_AMBIGUOUS', value: matchingHeaders.join(', ') },
      ];
    const isRequired = columnName === 'registrationNo' || columnName === 'trackerDeviceId';
    return !isUsable && isRequired && !columns.includes(columnName)
      ? [{ rowNumber, columnName, code: 'COLUMN_MISSING' }]
      : [];
  });
}

function parseTable(table: Table, sheetSelection: SheetSelection): ParsedImport {
  const { rowIndex: headerIndex } = findHeaderRow(table);
  const headers = table[headerIndex] ?? [];
  const columns = identifyColumns(headers);
  const header = { rowNumber: headerIndex + 1, columns };
  const headerErrors = findHeaderErrors(headers, header);
  if (headerErrors.length > 0) throw createImportFailure(headerErrors, sheetSelection);
  const usedColumns = columns.flatMap((columnName, index) =>
    columnName ? { columnName, index, rowNumbersByValue: new Map<string, number>() } : [],
  );

  const rows: ImportRow[] = [];
  const errors: ImportError[] = [];
  const lastRowIndex = table.findLastIndex((cells) => cells.some((cell) => cell.trim()));
  let dataRowCount = 0;
  table.forEach((cells, rowIndex) => {
    // A printed list repeats its header on each page.
    if (
      rowIndex <= headerIndex ||
      usedColumns.every(({ index }) => cells[index] === headers[index])
    )
      return;
    if (
      TOTAL_LABEL.test(cells.find((cell) => cell.trim())?.trim() ?? '') &&
      rowIndex === lastRowIndex
    )
      return;
    const row: ImportRow = { rowNumber: rowIndex + 1 };
    const previousErrorCount = errors.length;
    let hasContent = false;
    for (const { columnName, index, rowNumbersByValue } of usedColumns) {
      const cell = cells[index] ?? '';
      const text = cell && cleanCell(cell);
      if (!text) continue;
      hasContent = true;
      const isUsable = columnName === 'driverName' ? !LOST_TEXT.test(text) : !hasRemark(cell);
      const rule = CELL_RULES[columnName];
      const value = isUsable ? (rule.parseValue(text)?.toString() ?? null) : null;
      const otherRowNumber = rowNumbersByValue.get(value ?? '');
      if (value !== null && otherRowNumber === undefined) {
        row[columnName] = value;
        if (rule.isUnique) rowNumbersByValue.set(value, row.rowNumber);
      } else {
        errors.push({
          rowNumber: row.rowNumber,
          columnName,
          code: value === null ? explainInvalidCell(columnName, text) : 'VALUE_REPEATED',
          value: text,
          otherRowNumber,
        });
      }
    }
    if (hasContent && ++dataRowCount > MAX_IMPORT_ROWS) throw new AppError('IMPORT_TOO_LARGE');
    if (hasContent && errors.length === previousErrorCount) rows.push(row);
  });
  const ignoredHeaders = headers.filter((text, index) => text.trim() && !columns[index]);
  return {
    rows,
    errors,
    header,
    sheetSelection,
    ignoredHeaders: ignoredHeaders.slice(0, 50).map((text) => text.trim().slice(0, 60)),
  };
}

function explainInvalidCell(columnName: ImportColumn, text: string): ImportErrorCode {
  if (LOST_TEXT.test(text)) return 'TEXT_ENCODING_LOST';
  return isScientificNotation(text) ? 'NUMBER_ROUNDED' : CELL_RULES[columnName].errorCode;
}

export async function parseImportFile(content: Buffer, sheetName?: string): Promise<ParsedImport> {
  const sheets = await readTables(content, (table) => findHeaderRow(table).columnCount);
  return parseTable(...selectSheet(sheets, sheetName));
}
