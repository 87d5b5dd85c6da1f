/**
 * The bytes of a vehicle's state: each value is a tag, followed by a big-endian float64 for a number
 * other than 0, or by a length byte and the elements for an array. A general serialiser takes a
 * quarter of ingestion's time, mostly for its intermediate arrays.
 */

type Value = number | boolean | null | readonly Value[];

const [ZERO_TAG, NULL_TAG, FALSE_TAG, TRUE_TAG, NUMBER_TAG, ARRAY_TAG] = [
  0, 1, 2, 3, 4, 5,
] as const;
const MAX_BYTES = 2048;

/** Reads or writes one sequence of values at a time, in a buffer that it reuses. */
export class TaggedValueCursor {
  private readonly bytes = new Uint8Array(MAX_BYTES);
  private readonly view = new DataView(this.bytes.buffer);
  private offset = 0;

  startWriting(): void {
    this.offset = 0;
  }

  writeByte(value: number): void {
    this.view.setUint8(this.offset++, value);
  }

  writeValue(value: Value): void {
    if (typeof value === 'number') {
      this.writeByte(value === 0 ? ZERO_TAG : NUMBER_TAG);
      if (value === 0) return;
      this.view.setFloat64(this.offset, value);
      this.offset += Float64Array.BYTES_PER_ELEMENT;
    } else if (typeof value === 'boolean') {
      this.writeByte(value ? TRUE_TAG : FALSE_TAG);
    } else if (value === null) {
      this.writeByte(NULL_TAG);
    } else {
      this.writeByte(ARRAY_TAG);
      this.writeByte(value.length);
      for (const element of value) this.writeValue(element);
    }
  }

  finishWriting(): Buffer {
    const result = Buffer.allocUnsafe(this.offset);
    result.set(new Uint8Array(this.view.buffer, 0, this.offset));
    return result;
  }

  startReading(source: Buffer): void {
    this.bytes.set(source);
    this.offset = 0;
  }

  readByte(): number {
    return this.view.getUint8(this.offset++);
  }

  readValue(): Value {
    const tag = this.readByte();
    if (tag === ZERO_TAG) return 0;
    if (tag === NUMBER_TAG) {
      this.offset += Float64Array.BYTES_PER_ELEMENT;
      return this.view.getFloat64(this.offset - Float64Array.BYTES_PER_ELEMENT);
    }
    if (tag !== ARRAY_TAG) return tag === NULL_TAG ? null : tag === TRUE_TAG;
    const elements: Value[] = [];
    for (let count = this.readByte(); count > 0; count -= 1) elements.push(this.readValue());
    return elements;
  }
}
