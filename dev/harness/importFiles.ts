import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import writeXlsxFile from 'write-excel-file/node';

const SHEET_PATH = 'xl/worksheets/sheet1.xml';

/** Returns a header and `rowCount` rows, each with a distinct vehicle, tracker and driver. */
export function generateImportTable(rowCount: number, firstIndex = 0): string[][] {
  const rows = Array.from({ length: rowCount }, (_item, offset) => {
    const index = firstIndex + offset;
    return [
      `UP14ET${index}`,
      String(350_000_000_000_000 + index * 37),
      String(7_000_000_001 + index * 997),
      `ड्राइवर ${index}`,
    ];
  });
  return [['Vehicle No', 'IMEI', 'Mobile', 'Name'], ...rows];
}

export function generateImportCsv(rowCount: number, firstIndex = 0): string {
  return generateImportTable(rowCount, firstIndex).join('\n');
}

/** Returns an XLSX file of five rows, after `editEntries` has modified its XML entries by path. */
export async function createEditedWorkbook(
  editEntries: (entries: Record<string, string>) => void,
): Promise<Buffer> {
  const archive = unzipSync(await writeXlsxFile(generateImportTable(5)).toBuffer());
  const entries = Object.fromEntries(
    Object.entries(archive).map(([name, bytes]) => [name, strFromU8(bytes)]),
  );
  editEntries(entries);
  return Buffer.from(
    zipSync(
      Object.fromEntries(Object.entries(entries).map(([name, xml]) => [name, strToU8(xml)])),
      { level: 1 },
    ),
  );
}

/** Returns an XLSX file of five rows and one more cell at `address`, which must be below them. */
export function createWorkbookWithCell(address: string, cellXml = '<v>1</v>'): Promise<Buffer> {
  const rowXml = `<row r="${address.replace(/\D+/, '')}"><c r="${address}">${cellXml}</c></row>`;
  return createEditedWorkbook((entries) => {
    entries[SHEET_PATH] = String(entries[SHEET_PATH]).replace('</sheetData>', `${rowXml}$&`);
  });
}
