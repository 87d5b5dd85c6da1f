/** Reports server imports that point up a layer, and cycles between directories. */
import { posix } from 'node:path';
import {
  cruise,
  type ICruiseResult,
  type IForbiddenRuleType,
  type IModule,
} from 'dependency-cruiser';

/** The directories of `server/`, highest first. Each imports only itself and later layers. */
const SERVER_LAYERS = [
  ['jobs'],
  ['features/office'],
  ['features/telemetry', 'features/rewards', 'features/documents'],
  ['features/registry'],
  ['http'],
  ['common'],
  ['config'],
  ['adapters', 'database'],
  ['utils'],
];

/** Maps an importing directory and an imported directory to one import between them. */
type DirectoryGraph = Map<string, Map<string, string>>;

function buildLayerRules(): IForbiddenRuleType[] {
  const layerRules = SERVER_LAYERS.flatMap((layer, index) =>
    layer.map((directory) => {
      const allowedDirectories = [directory, ...SERVER_LAYERS.slice(index + 1).flat()];
      return {
        name: 'Import of a layer that is not lower',
        from: { path: `^server/${directory}/` },
        to: { path: '^server/', pathNot: `^server/(${allowedDirectories.join('|')})/` },
      };
    }),
  );
  const unlistedDirectoryRule = {
    name: 'Import of a directory that SERVER_LAYERS lacks',
    from: {},
    to: { path: '^server/.+/', pathNot: `^server/(${SERVER_LAYERS.flat().join('|')})/` },
  };
  return [...layerRules, unlistedDirectoryRule];
}

/** dependency-cruiser's folder scope omits a directory's imports of its own subdirectories. */
function buildDirectoryGraph(modules: IModule[]): DirectoryGraph {
  const graph: DirectoryGraph = new Map();
  for (const { source, dependencies } of modules) {
    const directory = posix.dirname(source);
    const edges = graph.get(directory) ?? new Map<string, string>();
    for (const { resolved } of dependencies)
      edges.set(posix.dirname(resolved), `${source} -> ${resolved}`);
    edges.delete(directory);
    graph.set(directory, edges);
  }
  return graph;
}

/** Returns the imports that form a cycle, for each back edge of a depth-first search. */
function findCycles(graph: DirectoryGraph): string[][] {
  const cycles: string[][] = [];
  const visitedDirectories = new Set<string>();
  function visitDirectory(directory: string, ancestors: string[], imports: string[]): void {
    if (ancestors.includes(directory)) cycles.push(imports.slice(ancestors.indexOf(directory)));
    if (visitedDirectories.has(directory)) return;
    visitedDirectories.add(directory);
    for (const [target, edge] of graph.get(directory) ?? [])
      visitDirectory(target, [...ancestors, directory], [...imports, edge]);
  }
  for (const directory of graph.keys()) visitDirectory(directory, [], []);
  return cycles;
}

const { output } = await cruise(['server', 'contracts', 'src'], {
  includeOnly: '^(server|contracts|src)/',
  exclude: '\\.test\\.tsx?$|/testing/',
  tsPreCompilationDeps: true,
  skipAnalysisNotInRules: true,
  validate: true,
  ruleSet: { forbidden: buildLayerRules() },
});
const { modules, summary } = output as ICruiseResult;
const violations = [
  ...summary.violations.map(({ rule, from, to }) => `${rule.name}:\n  ${from} -> ${to}`),
  ...findCycles(buildDirectoryGraph(modules)).map((imports) =>
    ['Directory cycle:', ...imports].join('\n  '),
  ),
];
for (const violation of violations) console.error(violation);
console.log(`${violations.length} violations in ${modules.length} modules`);
process.exitCode = violations.length > 0 ? 1 : 0;
