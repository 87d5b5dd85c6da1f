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

/** Compiles the two conversions: looping over the keys would take a quarter of ingestion's time. */
function createLayout<State extends Record<string, object>>(initialState: State): Layout<State> {
  const reducers = Object.entries(initialState);
  const arrays = reducers.map(
    ([name, fields]) => `[${Object.keys(fields).map((key) => `state.${name}.${key}`)}]`,
  );
  const objects = reducers.map(([name, fields], reducerIndex) => {
    const values = `arrays[${reducerIndex}]`;
    const properties = Object.entries(fields).map(
      ([key, initialValue], index) =>
        `${key}: ${values}?.length > ${index} ? ${values}[${index}] : ${JSON.stringify(initialValue)}`,
    );
    return `${name}: {${properties}}`;
  });
  return new Function(
    `return { toArrays: (state) => [${arrays}], fromArrays: (arrays = []) => ({${objects}}) }`,
  )();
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
