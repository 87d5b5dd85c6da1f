/**
 * A stored state is MessagePack: the format version, then one array of values per reducer, in the
 * key order of its initial state. A field or reducer that is appended takes its initial value in
 * older data. Any other change needs a new version.
 */
import { Packr } from 'msgpackr';
import { INITIAL_ANALYSIS, type Analysis } from './analyseSample';
import { INITIAL_TRACKING, type VehicleState } from './vehicleState';

const FORMAT_VERSION = 1;
const packer = new Packr({ useRecords: false });

interface Layout<State> {
  toArrays(state: State): unknown[][];
  fromArrays(arrays: unknown[][] | undefined): State;
}

function createLayout<State extends Record<string, object>>(initialState: State): Layout<State> {
  type Fields = Record<string, unknown>;
  const reducers = Object.entries(initialState).map(([name, initialFields]) => ({
    name,
    initialFields,
    keys: Object.keys(initialFields),
  }));
  return {
    toArrays: (state) =>
      reducers.map(({ name, keys }) => {
        const fields = state[name] as Fields;
        return keys.map((key) => fields[key]);
      }),
    fromArrays(arrays) {
      const state: Fields = { ...initialState };
      reducers.forEach(({ name, initialFields, keys }, reducerIndex) => {
        const fields: Fields = { ...initialFields };
        arrays?.[reducerIndex]?.forEach((value, index) => (fields[keys[index] as string] = value));
        state[name] = fields;
      });
      return state as State;
    },
  };
}

const trackingLayout = createLayout(INITIAL_TRACKING);
const analysisLayout = createLayout(INITIAL_ANALYSIS);

function unpackSections(bytes: Buffer): unknown[][][] {
  const [version, ...sections] = packer.unpack(bytes);
  if (version !== FORMAT_VERSION)
    throw new Error(`Vehicle state has format version ${version}; expected ${FORMAT_VERSION}`);
  return sections;
}

export function encodeState({ tracking, analysis }: VehicleState): Buffer {
  return packer.pack([
    FORMAT_VERSION,
    analysisLayout.toArrays(analysis),
    trackingLayout.toArrays(tracking),
  ]);
}

export function decodeState(bytes: Buffer): VehicleState {
  const [analysis, tracking] = unpackSections(bytes);
  return {
    tracking: trackingLayout.fromArrays(tracking),
    analysis: analysisLayout.fromArrays(analysis),
  };
}

/** A checkpoint is the analysis at the end of a day, from which a replay starts. */
export function encodeCheckpoint(analysis: Analysis): Buffer {
  return packer.pack([FORMAT_VERSION, analysisLayout.toArrays(analysis)]);
}

export function decodeCheckpoint(bytes: Buffer): Analysis {
  return analysisLayout.fromArrays(unpackSections(bytes)[0]);
}
