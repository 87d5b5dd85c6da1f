import Type, { type Static } from 'typebox';

const FieldSource = Type.Object(
  {
    attribute: Type.String({ minLength: 1 }),
    multiplier: Type.Optional(Type.Number()),
    offset: Type.Optional(Type.Number()),
    signedBitWidth: Type.Optional(Type.Integer({ minimum: 2, maximum: 32 })),
  },
  { additionalProperties: false },
);
export type FieldSource = Static<typeof FieldSource>;
const Sources = Type.Optional(Type.Array(FieldSource));

/** The content of `TRACKER_FIELD_MAP_FILE`. Each entry replaces one row of the default map. */
export const FieldMap = Type.Object(
  {
    socPct: Sources,
    sohPct: Sources,
    tempC: Sources,
    packVoltage: Sources,
    runHours: Sources,
    odometerKm: Sources,
    isCharging: Sources,
  },
  { additionalProperties: false },
);
export type FieldMap = Static<typeof FieldMap>;
