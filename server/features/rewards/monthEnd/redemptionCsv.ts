import Papa from 'papaparse';
import type { Redemption } from '../../../../contracts/schemas/rewards';

const FIELDS = [
  'entryId',
  'driverName',
  'driverPhone',
  'registrationNo',
  'emiMonth',
  'coins',
  'status',
  'note',
];

export type RedemptionCsvRow = Pick<
  Redemption,
  'id' | 'driverName' | 'driverPhone' | 'registrationNo' | 'emiMonth' | 'coins' | 'note'
> & { status: Redemption['status'] | 'reversed' };

/** Excel needs the BOM to read UTF-8. Text that would start a formula gets a leading apostrophe. */
export function formatRedemptionCsv(redemptions: RedemptionCsvRow[]): string {
  const data = redemptions.map((redemption) => ({ ...redemption, entryId: redemption.id }));
  // Excel splits on semicolons in some locales, so a cell that holds one is quoted too.
  const quotes = (value: unknown): boolean => String(value).includes(';');
  return `\ufeff${Papa.unparse({ fields: FIELDS, data }, { escapeFormulae: true, quotes }).trimEnd()}\r\n`;
}
