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

export function encodeFloat8Array<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number | boolean | null | undefined,
): Buffer {
  const buffer = allocateArray(pg.types.builtins.FLOAT8, items.length, items.length * 8);
  const view = new DataView(buffer.buffer, buffer.byteOffset, buffer.length);
  let offset = HEADER_BYTES;
  for (const item of items) {
    const value = getValue(item) ?? null;
    view.setInt32(offset, value === null ? -1 : 8);
    if (value !== null) view.setFloat64(offset + LENGTH_BYTES, Number(value));
    offset += LENGTH_BYTES + (value === null ? 0 : 8);
  }
  return buffer.subarray(0, offset);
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
