import type { Generated, GeneratedAlways } from 'kysely';

export interface SequencedRow {
  id: Generated<string>;
  sequenceNo: GeneratedAlways<number>;
}
