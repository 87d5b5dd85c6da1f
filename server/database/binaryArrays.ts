/**
 * Encoders for PostgreSQL's binary array format. node-postgres sends a Buffer parameter as binary,
 * which saves formatting and parsing each number as text.
 */
import pg from 'pg';

const HEADER_BYTES = 20;
const LENGTH_BYTES = 4;

function allocateArray(elementType: number, elementCount: number, dataBytes: number): Buffer {
  const buffer = Buffer.allocUnsafe(HEADER_BYTES + elementCount * LENGTH_BYTES + dataBytes);
  // Dimension count, null flag, element type, element count, lower bound.
  [1, 1, elementType, elementCount, 1].forEach((field, index) =>
    buffer.writeInt32BE(field, index * 4),
  );
  return buffer;
}

/** Concatenates `rows`. An absent value becomes NaN: an array with nulls has no constant-time subscripts. */
export function encodeFloat8Array(rows: (number | boolean | null | undefined)[][]): Buffer {
  const valueCount = rows.reduce((total, row) => total + row.length, 0);
  const buffer = allocateArray(pg.types.builtins.FLOAT8, valueCount, valueCount * 8);
  const view = new DataView(buffer.buffer, buffer.byteOffset, buffer.length);
  let offset = HEADER_BYTES;
  for (const row of rows) {
    for (const value of row) {
      view.setInt32(offset, 8);
      view.setFloat64(offset + LENGTH_BYTES, Number(value ?? NaN));
      offset += LENGTH_BYTES + 8;
    }
  }
  return buffer;
}

export function encodeByteaArray(values: readonly Buffer[]): Buffer {
  const dataBytes = values.reduce((total, value) => total + value.length, 0);
  const buffer = allocateArray(pg.types.builtins.BYTEA, values.length, dataBytes);
  let offset = HEADER_BYTES;
  for (const value of values) {
    offset = buffer.writeInt32BE(value.length, offset);
    buffer.set(value, offset);
    offset += value.length;
  }
  return buffer;
}
